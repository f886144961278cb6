import { useTranslation } from 'react-i18next';
import { Banner, RowGroup, SwitchRow } from '../../components';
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

export function PushSettings() {
  const { t } = useTranslation();
  const { status, enablePush, disablePush, permissionSheet } = usePushSetup();
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="bell"
          title={t('push.switchTitle')}
          subtitle={t('push.switchSubtitle')}
          value={status === 'on'}
          isPending={status === 'pending'}
          onChange={(isOn) => (isOn ? enablePush() : disablePush())}
        />
      </RowGroup>
      <PushNotice />
      {permissionSheet}
    </>
  );
}
