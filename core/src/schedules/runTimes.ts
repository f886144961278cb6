import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import { MINUTE_MS } from '../durations';
import type { Schedule } from './schedule';

const MAX_RUN_DELAY_MS = 10 * MINUTE_MS;
const DATE_FORMAT = 'YYYY-MM-DD';

/** A repeated local time resolves to its first instant, and a skipped one to the clock change. */
function resolveLocalTime(date: string, time: string, timeZone: string): number {
  const resolved = moment.tz(`${date}T${time}`, timeZone);
  let timeMs = resolved.valueOf();
  if (resolved.format('HH:mm') === time) return timeMs;
  // moment has moved the skipped time forward by the whole length of the gap.
  while (moment.tz(timeMs - MINUTE_MS, timeZone).utcOffset() === resolved.utcOffset()) {
    timeMs -= MINUTE_MS;
  }
  return timeMs;
}

/** The first run strictly after `afterMs`. Each local date has at most one run. */
export function getNextRunMs(
  { weekdays, time }: Pick<Schedule, 'weekdays' | 'time'>,
  timeZone: string,
  afterMs: number,
): number {
  const date = moment.utc(moment.tz(afterMs, timeZone).format(DATE_FORMAT));
  for (let dayCount = 0; dayCount <= 7; dayCount += 1, date.add(1, 'day')) {
    if (!weekdays.includes(date.isoWeekday())) continue;
    const runMs = resolveLocalTime(date.format(DATE_FORMAT), time, timeZone);
    if (runMs > afterMs) return runMs;
  }
  throw new RangeError(`weekdays must have an ISO weekday; received [${weekdays.join()}]`);
}

/** Whether a run is too late to execute, since people may have come in meanwhile. */
export function isRunMissed(runMs: number, nowMs: number): boolean {
  return nowMs - runMs > MAX_RUN_DELAY_MS;
}
