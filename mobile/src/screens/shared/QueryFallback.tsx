import { ErrorState, LoadingState } from '../../components';
import { useFormatters } from '../../hooks';

/** Stands in for a query's data: its `error` with a retry button, or progress without one. */
export function QueryFallback({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { formatError } = useFormatters();
  return error ? <ErrorState message={formatError(error)} onRetry={onRetry} /> : <LoadingState />;
}
