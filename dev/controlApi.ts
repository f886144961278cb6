import type { ArmMode, PushChannel, PushData, SensorKind } from '@vakta/core';

// Response types of the dev control API, shared by the dev server, the dev app and the console.

export const MESSAGE_CHANNELS = ['push', 'sms', 'voice', 'email'] as const;

export interface SentMessage {
  id: string;
  channel: (typeof MESSAGE_CHANNELS)[number];
  /** A push token, phone number or email address. */
  recipient: string;
  /** The first line of a push is its title, and of an email its subject. */
  text: string;
  data?: PushData;
  pushChannel?: PushChannel;
  sentAt: string;
}

export interface PanelReadings {
  battery: number | null;
  signal: number | null;
  tempC: number | null;
  mains: boolean | null;
}

export type ZoneReadings = Omit<PanelReadings, 'mains'>;

export interface PanelSimulatorState {
  serial: string;
  isConnected: boolean;
  isClaimed: boolean;
  isIgnoringCommands: boolean;
  isSirenOn: boolean;
  armMode: ArmMode;
  /** The kind that learn mode is waiting for. */
  learnKind: SensorKind | null;
  readings: PanelReadings;
  zones: ({ zone: string; kind: SensorKind; open: boolean; isMissing: boolean } & ZoneReadings)[];
}

export interface SimulatedSite extends PanelSimulatorState {
  /** Null for an unclaimed panel. */
  system: {
    id: string;
    name: string;
    homeLat: number | null;
    homeLng: number | null;
    nameByZone: Record<string, string>;
  } | null;
}

export interface PushRecipient {
  token: string;
  name: string;
}
