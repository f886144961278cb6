import { VaktaError } from './errors';
import type { CommandAction } from './schemas/commands';

export const ROLES = ['owner', 'admin', 'arm', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

const ROLES_BY_PERMISSION = {
  view: ['owner', 'admin', 'arm', 'viewer'],
  arm: ['owner', 'admin', 'arm'],
  disarm: ['owner', 'admin', 'arm'],
  emergency: ['owner', 'admin', 'arm'],
  acknowledge: ['owner', 'admin', 'arm'],
  manageDevices: ['owner', 'admin'],
  manageSettings: ['owner', 'admin'],
  manageSchedules: ['owner', 'admin'],
  manageMembers: ['owner', 'admin'],
  viewPanelSerial: ['owner'],
  replacePanel: ['owner'],
  transferOwnership: ['owner'],
  deleteSystem: ['owner'],
  leaveSystem: ['admin', 'arm', 'viewer'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export const PERMISSION_BY_ACTION: Record<CommandAction, Permission> = {
  arm: 'arm',
  bypass: 'arm',
  disarm: 'disarm',
  emergency: 'emergency',
  sensor_learn: 'manageDevices',
  camera_bind: 'manageDevices',
  device_remove: 'manageDevices',
  parameter_save: 'manageSettings',
};

export function getPermittedRoles(permission: Permission): readonly Role[] {
  return ROLES_BY_PERMISSION[permission];
}

export function hasPermission(role: Role, permission: Permission): boolean {
  return getPermittedRoles(permission).includes(role);
}

export function assertPermission(role: Role, permission: Permission): void {
  if (!hasPermission(role, permission)) {
    throw new VaktaError('forbidden', `role ${role} lacks permission ${permission}`);
  }
}
