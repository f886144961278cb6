import { useTranslation } from 'react-i18next';
import { useSetRunSkippedMutation } from '../../api/schedulesApi';
import { Button, joinDetails, Row, RowGroup, SectionLabel } from '../../components';
import { useConnection, usePermission, useServerNow, useToast } from '../../hooks';
import { listUpcomingRuns, type UpcomingRun } from './upcomingRuns';
import { useScheduleFormatters } from './useScheduleFormatters';
import { useSchedules } from './useSchedules';

function RunRow({ schedule, runAt, isSkipped, isChangeable }: UpcomingRun) {
  const { t } = useTranslation();
  const { formatRunTime } = useScheduleFormatters();
  const { isOffline } = useConnection();
  const { showError } = useToast();
  const canManage = usePermission('manageSchedules');
  const [setRunSkipped, { isLoading }] = useSetRunSkippedMutation();
  const outcome = isSkipped ? t('schedules.skipped') : t(`names.armModes.${schedule.mode}`);

  return (
    <Row
      icon={isSkipped ? 'skip-forward' : 'clock'}
      tone={isSkipped ? 'warning' : 'primary'}
      title={formatRunTime(runAt)}
      subtitle={joinDetails(outcome, schedule.name)}
      isWrapping
      trailing={
        canManage &&
        isChangeable && (
          <Button
            label={t(isSkipped ? 'schedules.undoSkip' : 'schedules.skipOnce')}
            variant="tinted"
            isCompact
            isPending={isLoading}
            isDisabled={isOffline}
            onPress={() =>
              setRunSkipped({ schedule, runAt, isSkipped: !isSkipped }).unwrap().catch(showError)
            }
          />
        )
      }
    />
  );
}

/** The next scheduled arming, after any skipped ones. Renders nothing if there is none. */
export function NextScheduleCard() {
  const { t } = useTranslation();
  const { schedules = [] } = useSchedules();
  const runs = listUpcomingRuns(schedules, useServerNow());
  const visibleRuns = runs.slice(0, runs.findIndex(({ isSkipped }) => !isSkipped) + 1);
  if (visibleRuns.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('schedules.nextRun')} />
      <RowGroup>
        {visibleRuns.map((run) => (
          <RunRow key={`${run.schedule.id} ${run.runAt}`} {...run} />
        ))}
      </RowGroup>
    </>
  );
}
