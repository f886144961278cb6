import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill, Stack } from '../../../components';
import { useRetryTimer } from '../../../hooks';
import { VideoNotice } from './VideoNotice';

const STALL_TIMEOUT_MS = 15_000;

interface StreamPlayerProps {
  url: string;
  cameraName: string;
  isMuted: boolean;
  /** Called periodically while playback is interrupted. */
  onRetry: () => unknown;
}

function setPlayerMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

/** Plays one stream URL. Unmounting releases the player, which stops the download. */
export function StreamPlayer({ url, cameraName, isMuted, onRetry }: StreamPlayerProps) {
  const { t } = useTranslation();
  const player = useVideoPlayer({ uri: url, contentType: 'hls' });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasStopped, setHasStopped] = useState(false);
  const isInterrupted = hasStopped || status === 'error';

  useEventListener(player, 'playToEnd', () => setHasStopped(true));
  useEventListener(player, 'statusChange', (event) => {
    if (event.status === 'readyToPlay') setHasStopped(false);
  });
  useRetryTimer(isInterrupted, onRetry);
  useEffect(() => setPlayerMuted(player, isMuted), [player, isMuted]);
  useEffect(() => {
    if (status === 'readyToPlay') {
      player.play();
      return;
    }
    const stallTimer = setTimeout(() => setHasStopped(true), STALL_TIMEOUT_MS);
    return () => clearTimeout(stallTimer);
  }, [player, status]);

  const isLive = status === 'readyToPlay' && !isInterrupted;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('cameras.view.videoLabel', { name: cameraName })}
        aria-hidden={!isLive}
        style={StyleSheet.absoluteFill}
      >
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="contain"
          playsInline
          // Android's default surface ignores the frame's rounded corners.
          surfaceType="textureView"
          style={{ width: '100%', height: '100%' }}
        />
      </View>
      {isLive ? (
        <Stack align="flex-start" style={{ padding: 12 }}>
          <Pill label={t('cameras.view.live')} tone="error" hasDot />
        </Stack>
      ) : (
        <VideoNotice
          isPending={!isInterrupted}
          message={t(isInterrupted ? 'cameras.view.interrupted' : 'cameras.view.connecting')}
        />
      )}
    </>
  );
}
