import type { System } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CountdownRing,
  Stack,
  Text,
  useAnnouncement,
  useIsLargeText,
} from '../../components';
import { usePermission } from '../../hooks';
import { DisarmButton } from '../incident/actions/DisarmButton';

interface Delay {
  kind: 'entry' | 'exit';
  deadline: string;
  totalSec: number;
  deviceName?: string | null;
}

export function findRunningDelay({
  entryDeadline,
  entryTrigger,
  exitDeadline,
  exitDelaySec,
}: System): Delay | null {
  if (entryDeadline && entryTrigger) {
    // A door may have its own entry delay.
    const totalSec = (Date.parse(entryDeadline) - Date.parse(entryTrigger.triggeredAt)) / 1000;
    return {
      kind: 'entry',
      deadline: entryDeadline,
      totalSec,
      deviceName: entryTrigger.deviceName,
    };
  }
  return exitDeadline ? { kind: 'exit', deadline: exitDeadline, totalSec: exitDelaySec } : null;
}

export function DelayCard({ delay, remainingSec }: { delay: Delay; remainingSec: number }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const canDisarm = usePermission('disarm');
  const isEntry = delay.kind === 'entry';
  const tone = isEntry ? 'warning' : 'primary';
  const title = isEntry
    ? t('dashboard.doorOpened', { name: delay.deviceName ?? t('names.unknownSensor') })
    : t('dashboard.states.arming');
  const messageKey = isEntry && !canDisarm ? 'entryForViewer' : delay.kind;
  useAnnouncement(title);
  return (
    <Card tone={tone} testID={`${delay.kind}-delay`}>
      {!isLargeText && (
        <CountdownRing remainingSec={remainingSec} totalSec={delay.totalSec} tone={tone} />
      )}
      <Stack gap={4}>
        <Text variant="heading" align="center" role="heading" aria-level={2} testID="arm-state">
          {title}
        </Text>
        <Text variant="secondary" align="center">
          {t(`dashboard.delays.${messageKey}`, { count: remainingSec })}
        </Text>
      </Stack>
      {canDisarm && <DisarmButton />}
    </Card>
  );
}
