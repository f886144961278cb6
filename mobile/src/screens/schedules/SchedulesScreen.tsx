import { MAX_SCHEDULE_COUNT, type Schedule } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import {
  ARM_MODE_APPEARANCE,
  EmptyState,
  IconButton,
  joinDetails,
  Row,
  RowGroup,
  Screen,
  SectionNote,
} from '../../components';
import { usePermission } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { QueryFallback } from '../shared/QueryFallback';
import { NextScheduleCard } from './NextScheduleCard';
import { useScheduleFormatters } from './useScheduleFormatters';
import { useSchedules } from './useSchedules';

function ScheduleRow({ schedule, onPress }: { schedule: Schedule; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatWeekdays } = useScheduleFormatters();
  const { name, time, mode, weekdays, isEnabled } = schedule;
  const outcome = isEnabled ? t(`names.armModes.${mode}`) : t('schedules.paused');
  return (
    <Row
      icon={isEnabled ? ARM_MODE_APPEARANCE[mode].icon : 'pause'}
      tone={isEnabled ? 'primary' : 'neutral'}
      title={joinDetails(time, name)}
      subtitle={joinDetails(outcome, formatWeekdays(weekdays))}
      onPress={onPress}
    />
  );
}

export function SchedulesScreen({ navigation, route }: ScreenProps<'Schedules'>) {
  const { t } = useTranslation();
  const { schedules, error, refetch } = useSchedules();
  const canManage = usePermission('manageSchedules');
  const canAdd = canManage && !!schedules && schedules.length < MAX_SCHEDULE_COUNT;
  const openForm = (schedule?: Schedule) =>
    navigation.navigate('EditSchedule', { systemId: route.params.systemId, schedule });

  function renderContent() {
    if (!schedules) return <QueryFallback error={error} onRetry={refetch} />;
    if (schedules.length === 0) {
      return (
        <EmptyState
          icon="clock"
          title={t('schedules.emptyTitle')}
          message={t('schedules.emptyMessage')}
          actionLabel={canAdd ? t('schedules.add') : undefined}
          onAction={() => openForm()}
        />
      );
    }
    return (
      <>
        <RowGroup>
          {schedules.map((schedule) => (
            <ScheduleRow
              key={schedule.id}
              schedule={schedule}
              onPress={canManage ? () => openForm(schedule) : undefined}
            />
          ))}
        </RowGroup>
        <NextScheduleCard />
        <SectionNote text={t('schedules.explanation')} />
      </>
    );
  }

  return (
    <Screen
      title={t('schedules.title')}
      subtitle={
        schedules?.length
          ? t('common.countOfMax', { current: schedules.length, max: MAX_SCHEDULE_COUNT })
          : undefined
      }
      onBack={navigation.goBack}
      headerRight={
        canAdd &&
        schedules.length > 0 && (
          <IconButton
            icon="plus"
            variant="filled"
            label={t('schedules.add')}
            onPress={() => openForm()}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
