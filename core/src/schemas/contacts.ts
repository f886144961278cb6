export const CONTACT_CHANNELS = ['sms', 'voice'] as const;
export type ContactChannel = (typeof CONTACT_CHANNELS)[number];

export interface AlarmContact {
  id: string;
  systemId: string;
  label: string;
  phone: string;
  channels: ContactChannel[];
  order: number;
}
