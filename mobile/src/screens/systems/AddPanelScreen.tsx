import { claimPanelSchema, SITE_TYPES } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useClaimPanelMutation } from '../../api/systemsApi';
import { Card, FormOptionChips, FormTextField, Screen } from '../../components';
import { useSchemaForm, useServices } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { PanelSerialField } from '../shared/PanelSerialField';
import { SubmitButton } from '../shared/SubmitButton';
import { TimeZoneField } from '../shared/TimeZoneField';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';

export function AddPanelScreen({ navigation }: ScreenProps<'AddPanel'>) {
  const { t } = useTranslation();
  const { timeZone = '' } = useServices().device.getLocale();
  const [claimPanel] = useClaimPanelMutation();
  const { control, hasUnsavedChanges, ...submission } = useSchemaForm(claimPanelSchema, {
    defaultValues: { panelSerial: '', name: '', siteType: 'home', timeZone },
    fieldByErrorCode: {
      panel_not_found: 'panelSerial',
      panel_claimed: 'panelSerial',
      panel_offline: 'panelSerial',
    },
    async onSubmit(values) {
      const system = await claimPanel(values).unwrap();
      navigation.replace('System', { systemId: system.id });
    },
  });

  return (
    <Screen
      title={t('systems.addPanel.title')}
      subtitle={t('systems.addPanel.subtitle')}
      onBack={navigation.goBack}
      footer={<SubmitButton label={t('systems.addPanel.submit')} submission={submission} />}
    >
      <Card>
        <PanelSerialField control={control} name="panelSerial" />
      </Card>
      <Card gap={16}>
        <FormTextField
          control={control}
          name="name"
          label={t('systems.addPanel.name')}
          hint={t('systems.addPanel.nameHint')}
          autoCapitalize="words"
        />
        <FormOptionChips
          control={control}
          name="siteType"
          label={t('names.settings.siteType')}
          options={SITE_TYPES.map((value) => ({
            value,
            label: t(`names.siteTypes.${value}`),
            icon: value === 'home' ? 'home' : 'briefcase',
          }))}
        />
        <TimeZoneField control={control} name="timeZone" />
      </Card>
      <UnsavedChangesGuard isActive={hasUnsavedChanges} />
    </Screen>
  );
}
