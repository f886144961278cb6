import { array, boolean, object, type InferType } from 'yup';
import { ARMED_MODES } from '../schemas/systems';
import {
  createEnumField,
  createIntegerField,
  createRule,
  createStringField,
  createTextField,
  createTimestampField,
  normalizePastedText,
} from '../validation';
import { NON_EMPTY_RULE } from '../validation/fieldIssues';

/** Monday to Sunday. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const TYPED_TIME_PATTERN = /^(\d{1,2})(?:[\s:.,h]{0,3}([0-5]\d))?(?:\s?([ap])\.?(?:m\.?)?)?$/i;

/** Returns HH:mm for a time typed as `7:05`, `07.05`, `0705`, `7` or `7:05 pm`; otherwise null. */
function normalizeTime(input: string): string | null {
  const match = TYPED_TIME_PATTERN.exec(normalizePastedText(input));
  if (!match) return null;
  const [, hourText, minuteText = '00', meridiem] = match;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23)) return null;
  if (meridiem) hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

export const scheduleSchema = object({
  name: createTextField()
    .transform((value: unknown) => (value === '' ? null : value))
    .nullable(),
  weekdays: array(createIntegerField({ min: 1, max: ISO_WEEKDAYS.length }).required())
    .required()
    .test(NON_EMPTY_RULE),
  /** HH:mm in the site's time zone. */
  time: createStringField((value) => normalizeTime(value) ?? value.trim())
    .required()
    .test(
      createRule<string>(
        'time',
        'be a time of day from 00:00 to 23:59',
        (value) => value === '' || normalizeTime(value) !== null,
      ),
    ),
  mode: createEnumField(ARMED_MODES).required(),
  isEnabled: boolean(),
});
export type ScheduleRequest = InferType<typeof scheduleSchema>;

export const updateScheduleSchema = scheduleSchema.partial();

export const skipScheduleSchema = object({
  /** The run that the user saw. If it is no longer the next one, nothing is skipped. */
  runAt: createTimestampField(),
});

export interface Schedule extends Required<ScheduleRequest> {
  id: string;
  systemId: string;
  /** The next run that will execute. Null while the schedule is disabled. */
  nextRunAt: string | null;
  /** A future run, before `nextRunAt`, that will not execute. */
  skippedRunAt: string | null;
}
