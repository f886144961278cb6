import type { ArmMode } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import {
  ARM_MODE_APPEARANCE,
  IconBadge,
  Inline,
  joinDetails,
  Stack,
  Text,
  useAnnouncement,
  useIsLargeText,
} from '../../components';
import { useConnection, useFormatters, useServerNow, useSystemStatus } from '../../hooks';

/** The confirmed state, who set it, and the sensors that are open or bypassed. */
export function ArmStateSummary({ pendingMode }: { pendingMode: ArmMode | null }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { system, devices } = useSystemStatus();
  const { isLastKnown } = useConnection();
  const { formatTimestamp } = useFormatters();
  const nowMs = useServerNow();
  const { armState, armMode, lastModeChange } = system;
  const isAlarm = armState === 'alarm';
  const isUnconfirmed = isLastKnown || !system.online;
  const { icon, tone } = ARM_MODE_APPEARANCE[armMode];
  const modeTone = isUnconfirmed ? 'neutral' : tone;
  const title = t(`dashboard.states.${armState}`);
  const progressText = pendingMode && t('dashboard.waitingForPanel');
  useAnnouncement(progressText ?? title);

  const detail = joinDetails(
    isUnconfirmed && t('dashboard.unconfirmed'),
    isAlarm && t(`dashboard.states.${armMode}`),
    lastModeChange?.actorName && t('dashboard.changedBy', { name: lastModeChange.actorName }),
    lastModeChange && formatTimestamp(lastModeChange.changedAt, system.timeZone, nowMs),
  );
  const bypassedCount = devices.filter(({ bypassed }) => bypassed).length;
  const openCount = devices.filter(
    ({ kind, open, bypassed }) => kind === 'door' && open && !bypassed,
  ).length;
  const warning = joinDetails(
    openCount > 0 && t('dashboard.openSensors', { count: openCount }),
    bypassedCount > 0 && t('dashboard.bypassedSensors', { count: bypassedCount }),
  );

  return (
    <Inline>
      {!isLargeText && (
        <IconBadge icon={isAlarm ? 'bell' : icon} tone={isAlarm ? 'error' : modeTone} size={56} />
      )}
      <Stack gap={0} role="status" isFlexible>
        <Text
          variant="title"
          color={isAlarm ? 'error' : 'text'}
          role="heading"
          aria-level={2}
          testID="arm-state"
        >
          {title}
        </Text>
        {!!(progressText || detail) && <Text variant="secondary">{progressText ?? detail}</Text>}
        {!!warning && (
          <Text variant="secondaryStrong" color="warning">
            {warning}
          </Text>
        )}
      </Stack>
    </Inline>
  );
}
