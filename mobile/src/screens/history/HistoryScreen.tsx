import type { EventType } from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  ErrorState,
  ListScreen,
  LoadingState,
  OptionChips,
} from '../../components';
import { useConnection, useFormatters, useSystemStatus } from '../../hooks';
import { HistoryRow } from './HistoryRow';
import { useDaySections } from './useDaySections';
import { useHistory } from './useHistory';

const TYPES_BY_FILTER = {
  all: [],
  alarm: ['alarm'],
  emergency: ['emergency'],
  arming: ['arm', 'disarm'],
  fault: ['fault'],
  setting: ['setting', 'device_add', 'device_remove'],
  member: ['member'],
} satisfies Record<string, EventType[]>;

type Filter = keyof typeof TYPES_BY_FILTER;

const FILTERS = Object.keys(TYPES_BY_FILTER) as Filter[];

export function HistoryScreen() {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { isOffline } = useConnection();
  const { name, timeZone } = useSystemStatus().system;
  const [filter, setFilter] = useState<Filter>('all');
  const history = useHistory(TYPES_BY_FILTER[filter]);
  const sections = useDaySections(history.events, timeZone);

  function renderFooter() {
    if (history.isLoading) return <LoadingState />;
    if (history.olderError) {
      return (
        <ErrorState message={formatError(history.olderError)} onRetry={history.loadOlderEvents} />
      );
    }
    if (sections.length > 0) return null;
    if (history.newestError) {
      return (
        <ErrorState message={formatError(history.newestError)} onRetry={history.loadNewestEvents} />
      );
    }
    return (
      <EmptyState
        icon="clock"
        title={t('history.emptyTitle')}
        message={t(`history.emptyMessages.${filter}`)}
      />
    );
  }

  return (
    <ListScreen
      testID="history-screen"
      title={t('history.title')}
      subtitle={name}
      sections={sections}
      renderItem={(event) => <HistoryRow event={event} timeZone={timeZone} />}
      listFooter={renderFooter()}
      onEndReached={history.olderError ? undefined : history.loadOlderEvents}
    >
      <OptionChips
        label={t('history.filterLabel')}
        isLabelHidden
        isScrollable
        options={FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {/* Without a connection, the pinned banner already marks the screen as last known. */}
      {!!history.newestError && sections.length > 0 && !isOffline && (
        <Banner
          tone="warning"
          title={t('history.incomplete')}
          message={formatError(history.newestError)}
          actionLabel={t('components.retry')}
          onAction={history.loadNewestEvents}
        />
      )}
    </ListScreen>
  );
}
