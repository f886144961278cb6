import { useTranslation } from 'react-i18next';
import { selectPollState, SYSTEM_LIST_POLL_KEY } from '../store/slices/connectionSlice';
import { useAppSelector } from './useAppStore';
import { useFormatters } from './useFormatters';
import { useServerNow } from './useServerTime';

/** "Updated just now" or "Last known · 5 minutes ago". A status's `pollKey` is its system id. */
export function useDataAgeLabel(pollKey: string): string | undefined {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const nowMs = useServerNow();
  const updatedAtMs = useAppSelector((state) => {
    if (selectPollState(state, pollKey) === 'current') return 'current';
    const { list, statuses } = state.systems;
    return (pollKey === SYSTEM_LIST_POLL_KEY ? list : statuses[pollKey])?.updatedAtMs;
  });
  if (updatedAtMs === undefined) return undefined;
  return updatedAtMs === 'current'
    ? t('common.updated', { age: t('common.justNow') })
    : t('common.lastKnown', { age: formatAge(updatedAtMs, nowMs) });
}
