import { useIsFocused } from '@react-navigation/native';
import type { Device } from '@vakta/core';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCameraStreamQuery } from '../../../api/camerasApi';
import { Button, ButtonRow } from '../../../components';
import {
  useAppDispatch,
  useAppSelector,
  useFormatters,
  useRetryTimer,
  useServerNow,
  useToast,
} from '../../../hooks';
import { selectIsInForeground } from '../../../store/slices/connectionSlice';
import { fetchSystemStatus } from '../../../store/systemThunks';
import { VideoFrame } from '../VideoFrame';
import { StreamPlayer } from './StreamPlayer';
import { VideoNotice } from './VideoNotice';

const URL_RENEWAL_MARGIN_MS = 60_000;

/** Streams `camera` while its screen is visible. `children` go between the video and its controls. */
export function LiveView({ camera, children }: PropsWithChildren<{ camera: Device }>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatError } = useFormatters();
  const { showError } = useToast();
  const isInForeground = useAppSelector(selectIsInForeground);
  const isVisible = useIsFocused() && isInForeground;
  const nowMs = useServerNow();
  const [isMuted, setIsMuted] = useState(true);

  const {
    currentData: stream,
    error,
    refetch,
  } = useGetCameraStreamQuery(
    { systemId: camera.systemId, deviceId: camera.id },
    { skip: !isVisible },
  );
  const isExpiring = !!stream && Date.parse(stream.expiresAt) - nowMs < URL_RENEWAL_MARGIN_MS;
  useRetryTimer(isVisible && (isExpiring || !!error), refetch);

  // A camera goes offline without a new version, so the pending poll does not report it at once.
  const isStatusOutdated = camera.online && error?.code === 'camera_offline';
  useEffect(() => {
    if (isStatusOutdated) void dispatch(fetchSystemStatus(camera.systemId));
  }, [dispatch, isStatusOutdated, camera.systemId]);

  function renderVideo() {
    if (!camera.online) return <VideoNotice message={t('errors.camera_offline')} />;
    if (stream) {
      return (
        <StreamPlayer
          key={stream.url}
          url={stream.url}
          cameraName={camera.name}
          isMuted={isMuted}
          onRetry={refetch}
        />
      );
    }
    if (error) return <VideoNotice message={formatError(error)} />;
    return <VideoNotice isPending message={t('cameras.view.connecting')} />;
  }

  return (
    <>
      <VideoFrame>{isVisible && renderVideo()}</VideoFrame>
      {children}
      <ButtonRow>
        <Button
          label={t('cameras.view.reconnect')}
          icon="refresh-cw"
          variant="tinted"
          isCompact
          isDisabled={!isVisible}
          onPress={() => refetch().unwrap().catch(showError)}
        />
        <Button
          label={t(isMuted ? 'cameras.view.unmute' : 'cameras.view.mute')}
          icon={isMuted ? 'volume-2' : 'volume-x'}
          variant="tinted"
          isCompact
          isDisabled={!camera.online}
          onPress={() => setIsMuted(!isMuted)}
        />
      </ButtonRow>
    </>
  );
}
