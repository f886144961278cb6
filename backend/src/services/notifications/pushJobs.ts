import type { NotificationContent, Permission, PushChannel, PushData } from '@vakta/core';
import { createJob, type JobType, type NewJob } from '../../models/jobs';

/** Narrows the active members' sessions. Evaluated at send time. */
interface PushAudience {
  permission?: Permission;
  userIds?: string[];
  excludedUserId?: string | null;
  /** Replaces the members with one user who is not a member yet. */
  inviteeId?: string;
}

export interface Push {
  content: NotificationContent;
  data: PushData;
  channel: PushChannel;
  /** Replaces `channel` while the system is armed. */
  armedChannel?: PushChannel;
  /** The users whose phones get the push without sound. */
  quietUserIds?: (string | null)[];
  audience?: PushAudience;
  /** The push is dropped once this time has passed. */
  expiresAtMs?: number;
  /** The push is dropped once this invitation is no longer pending. */
  invitationId?: string;
}

export interface PushJob extends Push {
  queuedAtMs: number;
  retry?: { count: number; sessionIds: string[]; reachedUserIds: string[] };
}

/** One job type per channel, so that activity never occupies an alarm's concurrency slots. */
export const PUSH_JOB_BY_CHANNEL: Record<PushChannel, JobType<PushJob>> = {
  alarm: 'alarm_push',
  warning: 'warning_push',
  activity: 'activity_push',
};

export function createPushJob(push: Push, now: Date): NewJob {
  const type = PUSH_JOB_BY_CHANNEL[push.armedChannel ?? push.channel];
  return createJob(type, { ...push, queuedAtMs: now.getTime() }, now.getTime());
}
