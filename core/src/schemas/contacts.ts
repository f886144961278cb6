import { array, object, type InferType } from 'yup';
import { MAX_CONTACT_COUNT } from '../limits';
import {
  createEnumField,
  createPhoneField,
  createRegionField,
  createRule,
  createTextField,
  parseInput,
} from '../validation';
import { NON_EMPTY_RULE } from '../validation/fieldIssues';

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

export const contactSchema = object({
  label: createTextField().required(),
  phone: createPhoneField().required(),
  region: createRegionField(),
  channels: array(createEnumField(CONTACT_CHANNELS).required()).required().test(NON_EMPTY_RULE),
});
export type ContactRequest = InferType<typeof contactSchema>;

const contactEnvelopeSchema = object({
  region: createRegionField(),
  items: array()
    .required()
    .test(
      createRule<unknown[]>(
        'maxItems',
        `have at most ${MAX_CONTACT_COUNT} items`,
        (items) => items.length <= MAX_CONTACT_COUNT,
        { max: MAX_CONTACT_COUNT },
      ),
    ),
});

const contactListSchema = object({
  items: array(contactSchema)
    .required()
    .test(
      createRule<ContactRequest[]>(
        'duplicate',
        'have distinct phone numbers',
        (items) => new Set(items.map((item) => item.phone)).size === items.length,
      ),
    ),
});

/** Parses `{ items, region? }`. The length is checked first, and `region` applies to each item. */
export function parseContactList(input: unknown): ContactRequest[] {
  const { items, region } = parseInput(contactEnvelopeSchema, input);
  const contactList = parseInput(contactListSchema, {
    items: items.map((item: object) => ({ region, ...item })),
  });
  return contactList.items.map(({ label, phone, channels }) => ({
    label,
    phone,
    channels: CONTACT_CHANNELS.filter((channel) => channels.includes(channel)),
  }));
}
