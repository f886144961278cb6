import {
  ARMED_MODES,
  ISO_WEEKDAYS,
  scheduleSchema,
  type Schedule,
  type SiteType,
} from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useDeleteScheduleMutation, useSaveScheduleMutation } from '../../api/schedulesApi';
import {
  ARM_MODE_APPEARANCE,
  Card,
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
import { ConfirmedActionRow } from '../shared/ConfirmedActionRow';
import { SubmitButton } from '../shared/SubmitButton';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';

/** Bedtime for a home, and closing time for a business. */
const INITIAL_VALUES: Record<SiteType, Pick<Schedule, 'weekdays' | 'time' | 'mode'>> = {
  home: { weekdays: ISO_WEEKDAYS, time: '23:00', mode: 'home' },
  business: { weekdays: [1, 2, 3, 4, 5], time: '18:00', mode: 'away' },
};

export function EditScheduleScreen({ navigation, route }: ScreenProps<'EditSchedule'>) {
  const { systemId, schedule } = route.params;
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { siteType, timeZone } = useSystemStatus().system;
  const { isOffline } = useConnection();
  const { showToast } = useToast();
  const [saveSchedule] = useSaveScheduleMutation();
  const [deleteSchedule, deletion] = useDeleteScheduleMutation();

  const { weekdays, time, mode } = schedule ?? INITIAL_VALUES[siteType];
  const { control, hasUnsavedChanges, ...submission } = useSchemaForm(scheduleSchema, {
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
  });

  async function confirmDeletion(storedSchedule: Schedule): Promise<void> {
    await deleteSchedule(storedSchedule).unwrap();
    showToast(t('schedules.deleted'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t(schedule ? 'schedules.editTitle' : 'schedules.newTitle')}
      onBack={navigation.goBack}
      footer={
        <SubmitButton label={t('common.save')} submission={submission} isDisabled={isOffline} />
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
          <RowGroup>
            <ConfirmedActionRow
              icon="trash-2"
              isDestructive
              title={t('schedules.delete')}
              question={t('schedules.deleteTitle')}
              message={t('schedules.deleteMessage', { time })}
              isDisabled={isOffline}
              onConfirm={() => confirmDeletion(schedule)}
            />
          </RowGroup>
        </>
      )}
      <UnsavedChangesGuard
        isActive={hasUnsavedChanges && !deletion.isLoading && !deletion.isSuccess}
      />
    </Screen>
  );
}
