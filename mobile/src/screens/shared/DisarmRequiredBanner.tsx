import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useSystemStatus } from '../../hooks';

/** Renders nothing while the system is disarmed. */
export function DisarmRequiredBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  if (useSystemStatus().system.armMode === 'disarmed') return null;
  return <Banner tone="primary" icon="lock" title={t('devices.systemArmed')} message={message} />;
}
