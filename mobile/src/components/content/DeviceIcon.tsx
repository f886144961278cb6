import type { DeviceKind } from '@vakta/core';
import type { Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

const ICON_BY_KIND: Record<DeviceKind, IconName> = {
  door: { material: 'door' },
  motion: { material: 'motion-sensor' },
  smoke: { material: 'smoke-detector-variant' },
  water: { material: 'water-outline' },
  remote: { material: 'remote' },
  panic: { material: 'alarm-light-outline' },
  siren: { material: 'bullhorn-outline' },
  camera: { material: 'cctv' },
};

interface DeviceIconProps {
  kind: DeviceKind;
  isOpen?: boolean;
  tone?: Tone;
  size?: number;
}

export function DeviceIcon({ kind, isOpen, ...badgeProps }: DeviceIconProps) {
  const icon: IconName = kind === 'door' && isOpen ? { material: 'door-open' } : ICON_BY_KIND[kind];
  return <IconBadge icon={icon} {...badgeProps} />;
}
