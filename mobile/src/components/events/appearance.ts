import type { ArmMode, EventType, FaultKind, IncidentKind, SystemEvent } from '@vakta/core';
import type { Tone } from '../../theme';
import type { IconName } from '../content/Icon';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const ARM_MODE_APPEARANCE: Record<ArmMode, Appearance> = {
  disarmed: { icon: 'unlock', tone: 'success' },
  home: { icon: 'home', tone: 'primary' },
  away: { icon: 'lock', tone: 'primary' },
};

export const INCIDENT_ICONS: Record<IncidentKind, IconName> = {
  intrusion: 'alert-triangle',
  smoke: { material: 'fire' },
  water: 'droplet',
  panic: { material: 'alarm-light-outline' },
  emergency: 'life-buoy',
};

export const FAULT_ICONS: Record<FaultKind, IconName> = {
  panel_offline: 'wifi-off',
  low_battery: 'battery',
  device_missing: 'radio',
  mains_loss: 'zap-off',
  frost: 'thermometer',
  tamper: 'tool',
};

const APPEARANCE_BY_TYPE: Record<EventType, Appearance> = {
  alarm: { icon: INCIDENT_ICONS.intrusion, tone: 'error' },
  emergency: { icon: INCIDENT_ICONS.emergency, tone: 'error' },
  arm: ARM_MODE_APPEARANCE.away,
  disarm: ARM_MODE_APPEARANCE.disarmed,
  setting: { icon: 'sliders', tone: 'neutral' },
  device_add: { icon: 'plus-circle', tone: 'neutral' },
  device_remove: { icon: 'minus-circle', tone: 'neutral' },
  fault: { icon: 'alert-circle', tone: 'warning' },
  member: { icon: 'user', tone: 'neutral' },
};

export function getEventAppearance(event: SystemEvent): Appearance {
  switch (event.code) {
    case 'alarm_raised':
      return { icon: INCIDENT_ICONS[event.params.kind], tone: 'error' };
    case 'emergency_repeated':
      return APPEARANCE_BY_TYPE.emergency;
    case 'incident_resolved':
    case 'fault_cleared':
      return { icon: 'check-circle', tone: 'success' };
    case 'armed':
    case 'mode_confirmed':
      return ARM_MODE_APPEARANCE[event.params.mode];
    case 'fault_started':
      return { icon: FAULT_ICONS[event.params.fault], tone: 'warning' };
    default:
      return APPEARANCE_BY_TYPE[event.type];
  }
}
