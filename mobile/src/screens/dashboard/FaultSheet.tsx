import { findArmFaults, findArmWarnings, type ArmFault } from '@vakta/core';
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
            isWrapping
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
  /** `deviceIds` are the listed sensors, which are to be bypassed. */
  onArm: (deviceIds: string[]) => void;
  onClose: () => void;
}

/** A fault that clears leaves the list, so that a door closed meanwhile is not bypassed. */
export function FaultSheet({ refusal, onArm, onClose }: FaultSheetProps) {
  const { t } = useTranslation();
  const { devices } = useSystemStatus();
  const warnings = findArmWarnings(devices);
  const faults = findArmFaults(devices, refusal.mode).filter(({ deviceId }) =>
    refusal.deviceIds.includes(deviceId),
  );
  const count = faults.length;
  const texts =
    count > 0
      ? {
          title: t('dashboard.faults.title', { count }),
          message: t('dashboard.faults.message', { count }),
          confirmLabel: t('dashboard.faults.bypass'),
        }
      : {
          title: t('dashboard.faults.ready', { count: refusal.deviceIds.length }),
          confirmLabel: t('dashboard.faults.arm'),
        };
  return (
    <ConfirmationSheet
      isVisible
      {...texts}
      onConfirm={() => onArm(faults.map(({ deviceId }) => deviceId))}
      onClose={onClose}
    >
      {refusal.hasNewFaults && <Banner tone="warning" message={t('dashboard.faults.changed')} />}
      {count > 0 && <FaultList faults={faults} />}
      {warnings.length > 0 && (
        <>
          <SectionLabel title={t('dashboard.faults.warnings')} />
          <FaultList faults={warnings} />
        </>
      )}
    </ConfirmationSheet>
  );
}
