import { useGetContactsQuery } from '../../api/contactsApi';
import { useSystemStatus } from '../../hooks';
import { useLiveRefetch } from '../../hooks/useLiveRefetch';
import { QueryFallback } from '../shared/QueryFallback';

/** The system's live contact list, and what to show while `contacts` is undefined. */
export function useContacts() {
  const query = useGetContactsQuery(useSystemStatus().system.id);
  useLiveRefetch(query);
  return {
    contacts: query.currentData?.items,
    fallback: <QueryFallback error={query.error} onRetry={query.refetch} />,
  };
}
