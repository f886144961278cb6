import type { Role } from '../permissions';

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
