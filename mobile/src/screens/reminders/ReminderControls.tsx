import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  PermissionSheet,
  Row,
  RowGroup,
  Sheet,
  Stack,
  SwitchRow,
  useAnnouncement,
} from '../../components';
import { useAppDispatch, useAppSelector, useSystemStatus } from '../../hooks';
import { selectReminderBlockers } from '../../store/reminderSelectors';
import {
  REMINDER_DIRECTIONS,
  reminderUpdated,
  type ReminderDirection,
} from '../../store/slices/remindersSlice';
import { refreshPhoneAccess } from '../../tasks/reminders/phoneAccess';
import { BlockerList } from './BlockerList';
import { usePermissionPrompts } from './usePermissionPrompts';

export function ReminderControls() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const systemId = useSystemStatus().system.id;
  const reminders = useAppSelector((state) => state.reminders.bySystemId[systemId]);
  const blockers = useAppSelector((state) => selectReminderBlockers(state, systemId), shallowEqual);
  const prompts = usePermissionPrompts();
  const [isExplaining, setIsExplaining] = useState(false);
  useEffect(() => void dispatch(refreshPhoneAccess()), [dispatch]);

  const isBlocked = blockers.length > 0;
  if (isExplaining && !isBlocked) setIsExplaining(false);
  const isRequested = (direction: ReminderDirection) => reminders?.[direction].isEnabled ?? false;
  const isAnyRequested = REMINDER_DIRECTIONS.some(isRequested);
  const isReady = isAnyRequested && !isBlocked;
  const statusTitle = t(isReady ? 'reminders.status.ready' : 'reminders.status.off');
  useAnnouncement(statusTitle);

  // The choice is kept while blocked, and takes effect once `blockers` is empty.
  async function toggleReminder(direction: ReminderDirection, isEnabled: boolean): Promise<void> {
    dispatch(reminderUpdated({ systemId, direction, isEnabled }));
    if (isEnabled) setIsExplaining(!(await prompts.startPrompts()));
  }
  function restartPrompts(): void {
    setIsExplaining(false);
    void prompts.startPrompts();
  }

  const blockerList = <BlockerList blockers={blockers} onAllow={restartPrompts} />;

  return (
    <>
      <RowGroup>
        {REMINDER_DIRECTIONS.map((direction) => (
          <SwitchRow
            key={direction}
            icon={direction === 'leave' ? 'log-out' : 'log-in'}
            title={t(`reminders.${direction}.title`)}
            subtitle={t(`reminders.${direction}.subtitle`)}
            value={isRequested(direction) && !isBlocked}
            onChange={(isEnabled) => toggleReminder(direction, isEnabled)}
          />
        ))}
      </RowGroup>
      <RowGroup testID="reminder-status">
        <Row
          title={statusTitle}
          subtitle={
            !isBlocked && t(isReady ? 'reminders.status.readyDetail' : 'reminders.status.offDetail')
          }
          icon={isReady ? 'check' : 'bell-off'}
          tone={isAnyRequested ? (isReady ? 'success' : 'warning') : 'neutral'}
        />
        {isBlocked && <Stack style={{ paddingVertical: 14 }}>{blockerList}</Stack>}
      </RowGroup>
      <PermissionSheet
        isVisible={prompts.isVisible}
        icon={prompts.prompt === 'notifications' ? 'bell' : 'map-pin'}
        title={t(`reminders.prompts.${prompts.prompt}.title`)}
        message={t(`reminders.prompts.${prompts.prompt}.message`)}
        onContinue={prompts.requestPermission}
        onClose={prompts.cancelPrompts}
      />
      <Sheet isVisible={isExplaining} title={statusTitle} onClose={() => setIsExplaining(false)}>
        {blockerList}
      </Sheet>
    </>
  );
}
