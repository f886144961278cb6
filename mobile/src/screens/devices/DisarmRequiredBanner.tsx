import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useConnection, useSystemStatus } from '../../hooks';

/** Whether the panel accepts pairing, parameter changes and sensor tests. */
export function useCanConfigurePanel(): boolean {
  const { armMode } = useSystemStatus().system;
  return useConnection().canSendCommands && armMode === 'disarmed';
}

/** Renders nothing while the system is disarmed. */
export function DisarmRequiredBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  if (useSystemStatus().system.armMode === 'disarmed') return null;
  return <Banner tone="primary" icon="lock" title={t('devices.systemArmed')} message={message} />;
}
