import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionSheet } from '../../components';
import { useAppDispatch, useAppSelector, useServices } from '../../hooks';
import { pushToggled, selectPushStatus } from '../../store/slices/pushSlice';

/** Turns push on or off. The caller renders `permissionSheet`, which precedes the prompt. */
export function usePushSetup() {
  const { t } = useTranslation();
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectPushStatus);
  const [isExplaining, setIsExplaining] = useState(false);

  async function enablePush(): Promise<void> {
    dispatch(pushToggled(true));
    const permission = await push.getPermission();
    if (permission === 'undetermined') setIsExplaining(true);
    if (permission === 'denied') await push.openSettings();
  }

  async function requestPermission(): Promise<void> {
    setIsExplaining(false);
    await push.requestPermission();
    dispatch(pushToggled(true));
  }

  const permissionSheet = (
    <PermissionSheet
      isVisible={isExplaining}
      icon="bell"
      title={t('push.permission.title')}
      message={t('push.permission.message')}
      onContinue={requestPermission}
      onClose={() => setIsExplaining(false)}
    />
  );

  return {
    status,
    enablePush,
    disablePush: () => void dispatch(pushToggled(false)),
    permissionSheet,
  };
}
