import { useTranslation } from 'react-i18next';
import { Banner, Button, ButtonRow, EmptyState, Screen, Text } from '../../components';
import { useConnection, usePermission } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';
import { HomeCard } from './HomeCard';
import { ReminderControls } from './ReminderControls';
import { useHomeDraft } from './useHomeDraft';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const canArm = usePermission('arm');
  const draft = useHomeDraft();

  if (!canArm) {
    return (
      <Screen title={t('reminders.title')} onBack={navigation.goBack}>
        <EmptyState
          icon="bell-off"
          title={t('reminders.status.off')}
          message={t('reminders.notForViewers')}
        />
      </Screen>
    );
  }

  const footer = draft.hasChanges && (
    <>
      <Text variant="caption" align="center">
        {t('reminders.home.sharedHint')}
      </Text>
      <ButtonRow>
        <Button
          label={t('components.cancel')}
          variant="outline"
          isDisabled={draft.isSaving}
          onPress={draft.discardChanges}
        />
        <Button
          label={t('common.save')}
          isPending={draft.isSaving}
          isDisabled={isOffline}
          onPress={draft.saveChanges}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen
      title={t('reminders.title')}
      subtitle={t('reminders.subtitle')}
      onBack={navigation.goBack}
      footer={footer}
    >
      {draft.canEdit || draft.center ? (
        <HomeCard draft={draft} />
      ) : (
        <Banner tone="neutral" message={t('reminders.home.readOnlyHint')} />
      )}
      <ReminderControls />
      <UnsavedChangesGuard isActive={draft.hasChanges} />
    </Screen>
  );
}
