import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../components';
import { useConnection, useCountdown, usePermission, useSystemStatus } from '../../hooks';
import { DisarmButton } from '../incident/actions/DisarmButton';
import { ArmStateSummary } from './ArmStateSummary';
import { DelayCard, findRunningDelay } from './DelayCard';
import { FaultSheet } from './FaultSheet';
import { ModeSelector } from './ModeSelector';
import { useArming } from './useArming';

export function ArmControl() {
  const { t } = useTranslation();
  const { system, activeIncidents } = useSystemStatus();
  const { isLastKnown, canSendCommands } = useConnection();
  const canArm = usePermission('arm');
  const { pendingMode, refusal, selectMode, armSystem, dismissRefusal } = useArming();
  const hasIntrusion = activeIncidents.some(({ kind }) => kind === 'intrusion');
  const delay = hasIntrusion ? null : findRunningDelay(system);
  const remainingSec = useCountdown(delay?.deadline) ?? 0;

  // Without a connection, the outcome of an expired delay is unknown.
  if (delay && (remainingSec > 0 || !isLastKnown)) {
    return <DelayCard delay={delay} remainingSec={Math.min(remainingSec, delay.totalSec)} />;
  }
  return (
    <Card gap={16} testID="arm-control">
      <ArmStateSummary pendingMode={pendingMode} />
      {canArm &&
        (hasIntrusion ? (
          <DisarmButton />
        ) : (
          <ModeSelector
            mode={system.armMode}
            pendingMode={pendingMode}
            isDisabled={!canSendCommands}
            onSelect={selectMode}
          />
        ))}
      {canArm && !hasIntrusion && activeIncidents.length > 0 && (
        <Text variant="secondary">{t('dashboard.endAlarmHint')}</Text>
      )}
      {refusal && (
        <FaultSheet
          refusal={refusal}
          onArm={(deviceIds) => armSystem(refusal.mode, deviceIds)}
          onClose={dismissRefusal}
        />
      )}
    </Card>
  );
}
