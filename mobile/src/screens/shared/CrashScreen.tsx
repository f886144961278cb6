import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        actionLabel={t('common.crash.restart')}
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
}
