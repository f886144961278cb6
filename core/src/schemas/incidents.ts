import { boolean, object, type InferType } from 'yup';
import { LATITUDE_DEG, LONGITUDE_DEG } from '../limits';
import { createNumberField } from '../validation';

/** The most ended, unacknowledged incidents that a status lists. */
export const MAX_UNACKNOWLEDGED_INCIDENT_COUNT = 5;

export type IncidentKind = 'intrusion' | 'smoke' | 'water' | 'panic' | 'emergency';

/** One sensor's trigger, or one hold of the emergency button. */
export interface IncidentTrigger {
  zone: string | null;
  deviceId: string | null;
  deviceName: string | null;
  room: string | null;
  triggeredAt: string;
}

export interface IncidentSummary {
  /** Equals the id of the incident's opening event. */
  id: string;
  systemId: string;
  kind: IncidentKind;
  startedAt: string;
  /** In order of triggering. */
  triggers: IncidentTrigger[];
  /** Set for an emergency. */
  senderId: string | null;
  senderName: string | null;
  isAcknowledged: boolean;
  resolvedAt: string | null;
  resolvedByName: string | null;
}

interface Acknowledgement {
  userId: string;
  userName: string;
  isResponding: boolean;
  acknowledgedAt: string;
}

/** `pending` is an attempt in progress; `sent` means only that the gateway accepted it. */
export type DeliveryStatus =
  | 'queued'
  | 'pending'
  | 'sent'
  | 'delivered'
  | 'answered'
  | 'busy'
  | 'no_answer'
  | 'failed'
  | 'cancelled';

/** One attempt to reach one recipient. */
export interface Delivery {
  id: string;
  channel: 'push' | 'sms' | 'voice';
  purpose: 'alarm' | 'repeat' | 'resolved';
  /** The member's user id for push; the contact's id for SMS and voice. */
  recipientId: string;
  recipientName: string;
  status: DeliveryStatus;
  updatedAt: string;
}

export interface Incident extends IncidentSummary {
  acknowledgements: Acknowledgement[];
  /** Oldest first. */
  deliveries: Delivery[];
  /** Every active member, including those with no phone registered for push. */
  members: { userId: string; name: string; hasPushToken: boolean }[];
  /** The emergency sender's position, deleted on resolution. */
  position: { lat: number; lng: number; accuracyM: number | null; recordedAt: string } | null;
}

const EARTH_CIRCUMFERENCE_M = 40_075_000;

export const positionSchema = object({
  lat: createNumberField(LATITUDE_DEG).required(),
  lng: createNumberField(LONGITUDE_DEG).required(),
  accuracyM: createNumberField({ min: 0, max: EARTH_CIRCUMFERENCE_M }).nullable().default(null),
});
export type PositionRequest = InferType<typeof positionSchema>;

export const acknowledgeSchema = object({ isResponding: boolean() });
