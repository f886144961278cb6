import { toSiteTime, type SystemEvent } from '@vakta/core';
import { useMemo } from 'react';
import type { ListSection } from '../../components';
import { useFormatters, useServerNow } from '../../hooks';

/** Midnight in every time zone is a multiple of this. */
const QUARTER_HOUR_MS = 15 * 60_000;

/** Groups `events` by their calendar day in `timeZone`. */
export function useDaySections(
  events: SystemEvent[],
  timeZone: string,
): ListSection<SystemEvent>[] {
  const { formatDay } = useFormatters();
  const nowMs = useServerNow(QUARTER_HOUR_MS);

  return useMemo(() => {
    const sections = new Map<string, ListSection<SystemEvent> & { data: SystemEvent[] }>();
    for (const event of events) {
      const key = toSiteTime(event.createdAt, timeZone).format('YYYY-MM-DD');
      const section = sections.get(key) ?? {
        key,
        title: formatDay(event.createdAt, timeZone, nowMs),
        data: [] as SystemEvent[],
      };
      section.data.push(event);
      sections.set(key, section);
    }
    return [...sections.values()];
  }, [events, timeZone, formatDay, nowMs]);
}
