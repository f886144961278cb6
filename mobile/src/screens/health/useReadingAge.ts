import { useTranslation } from 'react-i18next';
import { useConnection, useFormatters, useServerNow, useSystemStatus } from '../../hooks';

/** Readings are current only while both the phone and the panel are connected. */
export function useReadingAge() {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const nowMs = useServerNow();
  const { online, lastSeen } = useSystemStatus().system;
  const isLastKnown = useConnection().isLastKnown || !online;
  const labelKey = isLastKnown ? 'common.lastKnown' : 'common.updated';
  return {
    isLastKnown,
    ageLabel: lastSeen ? t(labelKey, { age: formatAge(lastSeen, nowMs) }) : undefined,
  };
}
