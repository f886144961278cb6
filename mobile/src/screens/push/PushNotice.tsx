import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { usePushSetup } from './usePushSetup';

/** Says why alarms do not reach this phone and offers the remedy. Empty while they do. */
export function PushNotice() {
  const { t } = useTranslation();
  const { status, enablePush, permissionSheet } = usePushSetup();
  return (
    <>
      {status !== 'on' && status !== 'pending' && (
        <Banner
          testID="push-notice"
          tone="warning"
          icon="bell-off"
          title={t(`push.notices.${status}.title`)}
          message={t(`push.notices.${status}.message`)}
          actionLabel={t(`push.notices.${status}.action`)}
          onAction={enablePush}
        />
      )}
      {permissionSheet}
    </>
  );
}
