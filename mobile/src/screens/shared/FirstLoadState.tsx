import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectPollState } from '../../store/slices/connectionSlice';

/** Stands in for polled data of which nothing is cached. */
export function FirstLoadState({ pollKey }: { pollKey: string }) {
  const { t } = useTranslation();
  const hasFailed = useAppSelector((state) => selectPollState(state, pollKey) === 'failed');
  if (!hasFailed) return <LoadingState />;
  return (
    <EmptyState
      icon="wifi-off"
      tone="warning"
      title={t('common.connection.unreachable')}
      message={t('systems.retrying')}
    />
  );
}
