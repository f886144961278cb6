import 'moment/locale/de';
import 'moment/locale/sv';
import 'moment/locale/en-gb';
import { formatSiteTime, toSiteTime, type Instant, type Language } from '@vakta/core';
import type { TFunction } from 'i18next';
import moment from 'moment';
import { toApiError } from '../api/apiError';

const MOMENT_LOCALES: Record<Language, string> = { en: 'en-gb', sv: 'sv', de: 'de' };
const JUST_NOW_THRESHOLD_MS = 45_000;

/** Locale-aware formatting. `timeZone` is the site's, and `nowMs` is server time. */
export function createFormatters(language: Language, t: TFunction) {
  const locale = MOMENT_LOCALES[language];
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });
  const numberFormats: Record<number, Intl.NumberFormat> = {};
  const toLocalizedTime = (time: Instant, timeZone: string) =>
    toSiteTime(time, timeZone).locale(locale);

  function formatNumber(value: number, fractionDigitCount = 0): string {
    const numberFormat = (numberFormats[fractionDigitCount] ??= new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }));
    // `|| 0` replaces the -0 of a small negative value.
    return numberFormat.format(Number(value.toFixed(fractionDigitCount)) || 0);
  }

  /** The number of calendar days from `time` to `nowMs` at the site. */
  function countDaysAgo(time: Instant, timeZone: string, nowMs: number): number {
    const getDay = (instant: Instant) => toSiteTime(instant, timeZone).utc(true).startOf('day');
    return getDay(nowMs).diff(getDay(time), 'days');
  }

  /** "in 5 minutes", or "5 minutes ago" for a negative `offsetMs`. */
  const formatOffset = (offsetMs: number) =>
    moment.duration(offsetMs).locale(locale).humanize(true);
  const formatDateTime = (time: Instant, timeZone: string) =>
    toLocalizedTime(time, timeZone).format('ll HH:mm');

  return {
    toLocalizedTime,
    formatNumber,
    formatDateTime,
    formatTime: formatSiteTime,
    formatPercent: (percent: number) => percentFormat.format(percent / 100),
    formatTemperature: (temperatureC: number) => `${formatNumber(temperatureC, 1)}\u00a0°C`,
    formatDate: (time: Instant, timeZone: string) => toLocalizedTime(time, timeZone).format('ll'),
    formatWeekday: (isoWeekday: number, pattern: 'ddd' | 'dddd' = 'ddd') =>
      moment().locale(locale).isoWeekday(isoWeekday).format(pattern),

    /** The time alone for the site's current day, otherwise the date and time. */
    formatTimestamp: (time: Instant, timeZone: string, nowMs: number) =>
      (countDaysAgo(time, timeZone, nowMs) === 0 ? formatSiteTime : formatDateTime)(time, timeZone),

    /** "Today", "Yesterday" or "Tuesday 5 January 2027". */
    formatDay(time: Instant, timeZone: string, nowMs: number): string {
      const dayCount = countDaysAgo(time, timeZone, nowMs);
      if (dayCount === 0) return t('common.today');
      if (dayCount === 1) return t('common.yesterday');
      return toLocalizedTime(time, timeZone).format('dddd LL');
    },

    /** "just now" or "5 minutes ago". */
    formatAge(time: Instant, nowMs: number): string {
      const ageMs = nowMs - new Date(time).getTime();
      return ageMs < JUST_NOW_THRESHOLD_MS ? t('common.justNow') : formatOffset(-ageMs);
    },

    /** The user's text for any rejection value. */
    formatError(error: unknown): string {
      const { code, details } = toApiError(error);
      if (code !== 'rate_limited') return t(`errors.${code}`);
      const retryAfterMinutes = Math.ceil((details?.retryAfterSec || 1) / 60);
      return t('errors.rate_limited', { delay: formatOffset(retryAfterMinutes * 60_000) });
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
