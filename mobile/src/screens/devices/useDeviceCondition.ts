import type { Device, FaultKind } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useConnection, useFormatters, useSystemStatus } from '../../hooks';

interface DeviceState {
  label: string;
  /** Absent for a normal state. */
  tone?: 'warning' | 'error';
}

/** A motion sensor triggers all day, which is no cause for attention. */
export function needsAttention({ online, faults, open, kind }: Device): boolean {
  return !online || faults.length > 0 || (open && kind !== 'motion');
}

/** A sensor's state is live only while the panel reports; a camera reports by itself. */
export function useIsDeviceLive(): (device: Device) => boolean {
  const { system } = useSystemStatus();
  const { isLastKnown } = useConnection();
  return (device) => !isLastKnown && (system.online || device.kind === 'camera');
}

/** The device's states, most serious first, and the tone of the first. */
export function useDeviceCondition(device: Device) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { kind, online, battery } = device;

  function getFaultLabel(fault: FaultKind): string {
    return fault === 'low_battery' && battery !== null
      ? t('devices.batteryLevel', { percent: formatPercent(battery) })
      : t(`names.faults.${fault}`);
  }

  const states: DeviceState[] = device.faults
    .filter((fault) => fault !== 'device_missing')
    .map((fault) => ({ label: getFaultLabel(fault), tone: 'error' }));
  if (!online) {
    states.unshift({ label: t('common.offline'), tone: 'error' });
  } else if (device.open && (kind === 'door' || kind === 'motion')) {
    states.push({ label: t(`devices.triggered.${kind}`), tone: 'warning' });
  } else if (device.open && (kind === 'smoke' || kind === 'water' || kind === 'panic')) {
    states.unshift({ label: t(`devices.triggered.${kind}`), tone: 'error' });
  }
  if (device.bypassed) states.push({ label: t('devices.bypassed'), tone: 'warning' });
  if (online && kind === 'door' && !device.open) states.push({ label: t('devices.closed') });
  if (states.length === 0) states.push({ label: t('common.online') });
  return { states, tone: states[0]?.tone };
}
