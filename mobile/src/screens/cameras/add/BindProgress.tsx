import { useNavigation } from '@react-navigation/native';
import { CAMERA_BIND_TIMEOUT_SEC, type Command } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useGetBindCommandQuery } from '../../../api/camerasApi';
import { Button, EmptyState, useAnnouncement } from '../../../components';
import { useCountdown, useLiveRefetch, useSystemStatus } from '../../../hooks';
import type { ScreenProps } from '../../routeTypes';
import { UnsavedChangesGuard } from '../../shared/UnsavedChangesGuard';
import { SetupCode } from './SetupCode';

export interface BindAttempt {
  command: Command;
  setupCode: string;
}

interface BindProgressProps extends BindAttempt {
  isRetrying: boolean;
  onRetry: () => void;
  onEdit: () => void;
}

/** Shows the setup code until the camera binds or the bind token expires. */
export function BindProgress({
  command,
  setupCode,
  isRetrying,
  onRetry,
  onEdit,
}: BindProgressProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'AddCamera'>['navigation']>();
  const { devices } = useSystemStatus();
  const { systemId, id: commandId, createdAt } = command;
  const query = useGetBindCommandQuery({ systemId, commandId });
  useLiveRefetch(query);
  const camera = devices.find(({ id }) => id === query.data?.deviceId);
  const remainingSec = useCountdown(Date.parse(createdAt) + CAMERA_BIND_TIMEOUT_SEC * 1000);
  const title = camera
    ? t('cameras.add.successTitle', { name: camera.name })
    : t(remainingSec ? 'cameras.add.scanTitle' : 'cameras.add.timeoutTitle');
  useAnnouncement(title);

  if (camera) {
    return (
      <EmptyState
        icon="check"
        tone="success"
        title={title}
        message={t('cameras.add.successMessage')}
        actionLabel={t('cameras.add.watch')}
        onAction={() => navigation.replace('Camera', { systemId, deviceId: camera.id })}
      >
        <Button label={t('common.done')} variant="outline" onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  const editButton = (
    <Button label={t('cameras.add.editWifi')} variant="outline" onPress={onEdit} />
  );
  return (
    <>
      {remainingSec ? (
        <>
          <SetupCode
            payload={setupCode}
            remainingSec={Math.min(remainingSec, CAMERA_BIND_TIMEOUT_SEC)}
          />
          {editButton}
        </>
      ) : (
        <EmptyState
          icon="wifi-off"
          tone="warning"
          title={title}
          message={t('cameras.add.timeoutMessage')}
        >
          <Button label={t('devices.learn.retry')} isPending={isRetrying} onPress={onRetry} />
          {editButton}
        </EmptyState>
      )}
      <UnsavedChangesGuard isActive />
    </>
  );
}
