import { replacePanelSchema } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useReplacePanelMutation } from '../../../api/systemsApi';
import { Banner, Screen } from '../../../components';
import { useSchemaForm, useToast } from '../../../hooks';
import type { ScreenProps } from '../../routeTypes';
import { FormCard } from '../../shared/FormCard';
import { PanelSerialField } from '../../shared/PanelSerialField';
import { UnsavedChangesGuard } from '../../shared/UnsavedChangesGuard';

export function ReplacePanelScreen({ navigation, route }: ScreenProps<'ReplacePanel'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [replacePanel] = useReplacePanelMutation();
  const { control, hasUnsavedChanges, ...submission } = useSchemaForm(replacePanelSchema, {
    defaultValues: { panelSerial: '' },
    async onSubmit({ panelSerial }) {
      await replacePanel({ systemId: route.params.systemId, panelSerial }).unwrap();
      showToast(t('members.replacePanel.done'));
      navigation.goBack();
    },
    fieldByErrorCode: { panel_not_found: 'panelSerial', panel_claimed: 'panelSerial' },
  });

  return (
    <Screen
      title={t('members.replacePanel.title')}
      subtitle={t('members.replacePanel.subtitle')}
      onBack={navigation.goBack}
    >
      <FormCard submitLabel={t('members.replacePanel.submit')} submission={submission}>
        <PanelSerialField control={control} name="panelSerial" />
        <Banner message={t('members.replacePanel.message')} />
      </FormCard>
      <UnsavedChangesGuard isActive={hasUnsavedChanges} />
    </Screen>
  );
}
