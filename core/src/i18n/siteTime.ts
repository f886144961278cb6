import type { Moment } from 'moment';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

/** A Date, an ISO 8601 string or Unix milliseconds. */
export type Instant = Date | string | number;

export function toSiteTime(time: Instant, timeZone: string): Moment {
  return moment.tz(new Date(time), timeZone);
}

/** Returns HH:mm in `timeZone`. */
export function formatSiteTime(time: Instant, timeZone: string): string {
  return toSiteTime(time, timeZone).format('HH:mm');
}
