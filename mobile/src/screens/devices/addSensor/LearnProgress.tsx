import { LEARN_TIMEOUT_SEC, type SensorKind } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  CountdownRing,
  EmptyState,
  Text,
  useAnnouncement,
} from '../../../components';
import { useCountdown, useSystemStatus } from '../../../hooks';

interface LearnProgressProps {
  kind: SensorKind;
  startMs: number;
  deadlineMs: number;
  onRetry: () => void;
  onChangeKind: () => void;
}

export function LearnProgress({
  kind,
  startMs,
  deadlineMs,
  onRetry,
  onChangeKind,
}: LearnProgressProps) {
  const { t } = useTranslation();
  const remainingSec = useCountdown(deadlineMs) ?? 0;
  const {
    system: { lastModeChange },
    learnMode,
  } = useSystemStatus();
  // Arming ends learn mode before its deadline.
  const wasInterrupted =
    !learnMode && !!lastModeChange && Date.parse(lastModeChange.changedAt) > startMs;
  const hasEnded = remainingSec === 0 || wasInterrupted;
  const title = t(hasEnded ? 'devices.learn.timeoutTitle' : 'devices.learn.waiting');
  useAnnouncement(title);

  const changeKindButton = (
    <Button variant="text" label={t('devices.learn.changeKind')} onPress={onChangeKind} />
  );
  if (hasEnded) {
    return (
      <EmptyState
        icon="clock"
        tone="warning"
        title={title}
        message={
          wasInterrupted
            ? t('devices.learn.interrupted')
            : t('devices.learn.timeoutMessage', { seconds: LEARN_TIMEOUT_SEC })
        }
        actionLabel={t('devices.learn.retry')}
        onAction={onRetry}
      >
        {changeKindButton}
      </EmptyState>
    );
  }
  return (
    <>
      <Card tone="primary" style={{ paddingVertical: 28 }}>
        <CountdownRing remainingSec={remainingSec} totalSec={LEARN_TIMEOUT_SEC} />
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text align="center">{t(`devices.triggerHints.${kind}`)}</Text>
      </Card>
      {changeKindButton}
    </>
  );
}
