import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '../../components';
import { PushNotice } from './PushNotice';
import { usePushSetup } from './usePushSetup';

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
