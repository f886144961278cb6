import { useListContactsQuery } from '../../api/contactsApi';
import { useLiveRefetch, useSystemStatus } from '../../hooks';
import { QueryFallback } from '../shared/QueryFallback';

/** The system's live contact list, and what to show while `contacts` is undefined. */
export function useContacts() {
  const query = useListContactsQuery(useSystemStatus().system.id);
  useLiveRefetch(query);
  return {
    contacts: query.currentData?.items,
    fallback: <QueryFallback error={query.error} onRetry={query.refetch} />,
  };
}
