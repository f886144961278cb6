import { object, type InferType } from 'yup';
import { DAY_SEC } from '../durations';
import type { Role } from '../permissions';
import {
  createEmailOrPhoneField,
  createEnumField,
  createRegionField,
  createTimestampField,
  createUuidField,
} from '../validation';
import type { SiteType } from './systems';

export const INVITATION_LIFETIME_SEC = 14 * DAY_SEC;

/** Ownership changes only by transfer. */
export const ASSIGNABLE_ROLES = ['admin', 'arm', 'viewer'] as const;
export type AssignableRole = (typeof ASSIGNABLE_ROLES)[number];

/** True if a membership with `role` can have an end date. */
export function canRoleExpire(role: Role): boolean {
  return role === 'arm' || role === 'viewer';
}

export interface Membership {
  id: string;
  systemId: string;
  /** Null until the invitation is accepted. */
  userId: string | null;
  userName: string | null;
  role: Role;
  status: 'invited' | 'active';
  inviteTarget: string;
  /** The end of time-limited access. */
  expiresAt: string | null;
  createdAt: string;
}

/** An item of `GET /invitations`. `id` is the membership's id. */
export interface Invitation extends Membership {
  systemName: string;
  siteType: SiteType;
  timeZone: string;
  inviterName: string | null;
}

const expiresAtField = createTimestampField().nullable();

export const inviteMemberSchema = object({
  inviteTarget: createEmailOrPhoneField().required(),
  region: createRegionField(),
  role: createEnumField(ASSIGNABLE_ROLES).required(),
  expiresAt: expiresAtField,
});
export type InviteMemberRequest = InferType<typeof inviteMemberSchema>;

export const updateMemberSchema = object({
  role: createEnumField(ASSIGNABLE_ROLES),
  /** Null removes the end date. */
  expiresAt: expiresAtField,
});
export type UpdateMemberRequest = InferType<typeof updateMemberSchema>;

export const transferOwnershipSchema = object({ membershipId: createUuidField().required() });
