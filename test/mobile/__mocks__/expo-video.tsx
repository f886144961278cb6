import { EventEmitter } from 'expo';
import { useEffect, useMemo } from 'react';

// Jest substitutes this module for expo-video, whose native module jest-expo does not provide.

/** The players that have not been released. */
export const activePlayers = new Set();

export function useVideoPlayer({ uri }) {
  const player = useMemo(
    () => Object.assign(new EventEmitter(), { uri, status: 'loading', play: jest.fn() }),
    [uri],
  );
  useEffect(() => {
    activePlayers.add(player);
    return () => void activePlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView() {
  return null;
}
