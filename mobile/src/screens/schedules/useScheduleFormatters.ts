import { ISO_WEEKDAYS } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useFormatters, useServerNow, useSystemStatus } from '../../hooks';

const MIN_RANGE_DAY_COUNT = 3;

export function useScheduleFormatters() {
  const { t } = useTranslation();
  const { formatWeekday, toLocalizedTime } = useFormatters();
  const { timeZone } = useSystemStatus().system;
  const nowMs = useServerNow();
  const getDayStart = (time: string | number) => toLocalizedTime(time, timeZone).startOf('day');

  return {
    /** "Every day", "Mon–Fri" or "Mon, Wed". `weekdays` is sorted. */
    formatWeekdays(weekdays: number[]): string {
      if (weekdays.length === ISO_WEEKDAYS.length) return t('schedules.everyDay');
      const [first, last] = [Math.min(...weekdays), Math.max(...weekdays)];
      const isRange =
        weekdays.length >= MIN_RANGE_DAY_COUNT && last - first + 1 === weekdays.length;
      return isRange
        ? `${formatWeekday(first)}–${formatWeekday(last)}`
        : weekdays.map((weekday) => formatWeekday(weekday)).join(', ');
    },

    /** "Today 22:30", "Tomorrow 22:30" or "Fri 15 Jan 22:30", in site time. */
    formatRunTime(runAt: string): string {
      const run = toLocalizedTime(runAt, timeZone);
      const dayCount = getDayStart(runAt).diff(getDayStart(nowMs), 'days');
      const day =
        [t('common.today'), t('schedules.tomorrow')][dayCount] ??
        run.format(t('schedules.dayFormat'));
      return `${day} ${run.format('HH:mm')}`;
    },
  };
}
