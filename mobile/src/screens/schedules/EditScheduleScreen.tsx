import {
  ARMED_MODES,
  ISO_WEEKDAYS,
  scheduleSchema,
  type Schedule,
  type SiteType,
} from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteScheduleMutation, useSaveScheduleMutation } from '../../api/schedulesApi';
import {
  ARM_MODE_APPEARANCE,
  Banner,
  Button,
  Card,
  ConfirmationSheet,
  FormMultiOptionChips,
  FormOptionChips,
  FormSwitchRow,
  FormTextField,
  RowGroup,
  Screen,
} from '../../components';
import {
  useConnection,
  useFormatters,
  useSchemaForm,
  useSystemStatus,
  useToast,
} from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';

/** Bedtime for a home, and closing time for a business. */
const INITIAL_VALUES: Record<SiteType, Pick<Schedule, 'weekdays' | 'time' | 'mode'>> = {
  home: { weekdays: ISO_WEEKDAYS, time: '23:00', mode: 'home' },
  business: { weekdays: [1, 2, 3, 4, 5], time: '18:00', mode: 'away' },
};

export function EditScheduleScreen({ navigation, route }: ScreenProps<'EditSchedule'>) {
  const { systemId, schedule } = route.params;
  const { t } = useTranslation();
  const { formatWeekday, formatError } = useFormatters();
  const { siteType, timeZone } = useSystemStatus().system;
  const { isOffline } = useConnection();
  const { showToast } = useToast();
  const [saveSchedule] = useSaveScheduleMutation();
  const [deleteSchedule, deletion] = useDeleteScheduleMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const { weekdays, time, mode } = schedule ?? INITIAL_VALUES[siteType];
  const { control, submitForm, isSubmitting, formError, hasUnsavedChanges } = useSchemaForm(
    scheduleSchema,
    {
      defaultValues: {
        weekdays,
        time,
        mode,
        name: schedule?.name ?? '',
        isEnabled: schedule?.isEnabled ?? true,
      },
      async onSubmit(body) {
        await saveSchedule({ systemId, schedule, body }).unwrap();
        showToast(t('common.saved'));
        navigation.goBack();
      },
    },
  );

  async function confirmDeletion(): Promise<void> {
    if (!schedule || (await deleteSchedule(schedule)).error) return;
    showToast(t('schedules.deleted'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t(schedule ? 'schedules.editTitle' : 'schedules.newTitle')}
      onBack={navigation.goBack}
      footer={
        <>
          {formError && <Banner tone="error" message={formError} />}
          <Button
            label={t('common.save')}
            onPress={submitForm}
            isPending={isSubmitting}
            isDisabled={isOffline}
          />
        </>
      }
    >
      <Card gap={16}>
        <FormTextField
          control={control}
          name="time"
          label={t('schedules.time')}
          hint={t('schedules.timeHint', { timeZone: timeZone.replace(/_/g, ' ') })}
          // The decimal keypad has a separator, and the schema reads 22.30, 22,30 and 2230.
          inputMode="decimal"
          selectTextOnFocus
        />
        <FormMultiOptionChips
          control={control}
          name="weekdays"
          label={t('schedules.weekdays')}
          options={ISO_WEEKDAYS.map((value) => ({
            value,
            label: formatWeekday(value),
            accessibilityLabel: formatWeekday(value, 'dddd'),
          }))}
        />
        <FormOptionChips
          control={control}
          name="mode"
          label={t('schedules.mode')}
          options={ARMED_MODES.map((value) => ({
            value,
            label: t(`names.armModes.${value}`),
            icon: ARM_MODE_APPEARANCE[value].icon,
          }))}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('schedules.name')}
          placeholder={t(`schedules.namePlaceholders.${siteType}`)}
        />
      </Card>
      {schedule && (
        <>
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="isEnabled"
              title={t('schedules.active')}
              subtitle={t('schedules.activeHint')}
            />
          </RowGroup>
          <Button
            label={t('schedules.delete')}
            icon="trash-2"
            variant="destructive"
            isDisabled={isOffline}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </>
      )}
      <ConfirmationSheet
        isVisible={isConfirmingDeletion}
        title={t('schedules.deleteTitle')}
        message={t('schedules.deleteMessage', { time })}
        confirmLabel={t('schedules.delete')}
        isDestructive
        isPending={deletion.isLoading}
        error={deletion.error && formatError(deletion.error)}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
      />
      <UnsavedChangesGuard isActive={hasUnsavedChanges && !isConfirmingDeletion} />
    </Screen>
  );
}
