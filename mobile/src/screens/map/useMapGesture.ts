import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampCamera, getWorldSizeDp, type MapCamera } from '../../map/mapCamera';
import { OVERSCAN_DP } from './MapCanvas';

const REDRAW_DISTANCE_DP = OVERSCAN_DP * 0.7;
const REDRAW_ZOOM_DELTA = 0.7;
/** Below a scroll view's own threshold, so that the map wins a drag that starts on it. */
const PAN_ACTIVATION_DP = 2;

/**
 * `liveCamera` follows the fingers on every frame. `drawnCamera` catches up before a drag reaches
 * the edge of the drawing, and `onCameraChange` runs when the gesture ends.
 */
export function useMapGesture(
  camera: MapCamera,
  canPan: boolean,
  onCameraChange: (camera: MapCamera) => void,
) {
  const [gestureCamera, setGestureCamera] = useState<MapCamera | null>(null);
  const liveCamera = useSharedValue(camera);
  const requestedCamera = useSharedValue(camera);
  useEffect(() => {
    liveCamera.set(camera);
    requestedCamera.set(camera);
  }, [camera, liveCamera, requestedCamera]);

  const commitCamera = (nextCamera: MapCamera) => {
    setGestureCamera(null);
    onCameraChange(nextCamera);
  };
  const moveCamera = (changeXDp: number, changeYDp: number, zoomDelta: number) => {
    'worklet';
    const { x, y, zoom } = liveCamera.get();
    const worldSizeDp = getWorldSizeDp(zoom);
    const next = clampCamera({
      x: x - changeXDp / worldSizeDp,
      y: y - changeYDp / worldSizeDp,
      zoom: zoom + zoomDelta,
    });
    liveCamera.set(next);
    const requested = requestedCamera.get();
    const distanceDp = Math.hypot(next.x - requested.x, next.y - requested.y) * worldSizeDp;
    if (
      distanceDp > REDRAW_DISTANCE_DP ||
      Math.abs(next.zoom - requested.zoom) > REDRAW_ZOOM_DELTA
    ) {
      requestedCamera.set(next);
      scheduleOnRN(setGestureCamera, next);
    }
  };
  const finishGesture = () => {
    'worklet';
    scheduleOnRN(commitCamera, liveCamera.get());
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .enabled(canPan)
      .maxPointers(1)
      .minDistance(PAN_ACTIVATION_DP)
      .onChange((event) => moveCamera(event.changeX, event.changeY, 0))
      .onEnd(finishGesture),
    Gesture.Pinch()
      .onChange((event) => moveCamera(0, 0, Math.log2(event.scaleChange)))
      .onEnd(finishGesture),
  );
  return { gesture, liveCamera, drawnCamera: gestureCamera ?? camera };
}
