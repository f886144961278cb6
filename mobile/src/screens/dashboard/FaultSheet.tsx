import { findArmWarnings, type ArmFault } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ConfirmationSheet,
  DeviceIcon,
  Pill,
  Row,
  RowGroup,
  SectionLabel,
} from '../../components';
import { useSystemStatus } from '../../hooks';
import type { ArmRefusal } from './useArming';

function FaultList({ faults }: { faults: ArmFault[] }) {
  const { t } = useTranslation();
  const { devices } = useSystemStatus();
  return (
    <RowGroup>
      {faults.map(({ deviceId, reason }) => {
        const device = devices.find(({ id }) => id === deviceId);
        const isTriggered = reason === 'open' && device?.kind !== 'door';
        return (
          <Row
            key={deviceId}
            leading={
              device && <DeviceIcon kind={device.kind} isOpen={reason === 'open'} tone="warning" />
            }
            title={device?.name ?? t('names.unknownSensor')}
            subtitle={device?.room}
            trailing={
              <Pill
                tone="warning"
                label={t(`dashboard.faults.reasons.${isTriggered ? 'triggered' : reason}`)}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}

interface FaultSheetProps {
  refusal: ArmRefusal;
  onBypass: (refusal: ArmRefusal) => void;
  onClose: () => void;
}

export function FaultSheet({ refusal, onBypass, onClose }: FaultSheetProps) {
  const { t } = useTranslation();
  const warnings = findArmWarnings(useSystemStatus().devices);
  const count = refusal.faults.length;
  return (
    <ConfirmationSheet
      isVisible
      title={t('dashboard.faults.title', { count })}
      message={t('dashboard.faults.message', { count })}
      confirmLabel={t('dashboard.faults.bypass')}
      onConfirm={() => onBypass(refusal)}
      onClose={onClose}
    >
      {refusal.hasNewFaults && <Banner tone="warning" message={t('dashboard.faults.changed')} />}
      <FaultList faults={refusal.faults} />
      {warnings.length > 0 && (
        <>
          <SectionLabel title={t('dashboard.faults.warnings')} />
          <FaultList faults={warnings} />
        </>
      )}
    </ConfirmationSheet>
  );
}
