import { useGetContactsQuery } from '../../api/contactsApi';
import { ErrorState, LoadingState } from '../../components';
import { useFormatters, useSystemStatus } from '../../hooks';
import { useLiveRefetch } from '../../hooks/useLiveRefetch';

/** The system's live contact list, and what to show while `contacts` is undefined. */
export function useContacts() {
  const { formatError } = useFormatters();
  const query = useGetContactsQuery(useSystemStatus().system.id);
  useLiveRefetch(query);
  return {
    contacts: query.currentData?.items,
    fallback: query.isError ? (
      <ErrorState message={formatError(query.error)} onRetry={query.refetch} />
    ) : (
      <LoadingState />
    ),
  };
}
