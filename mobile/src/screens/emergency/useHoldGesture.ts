import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { Gesture, type GestureTouchEvent, type TouchData } from 'react-native-gesture-handler';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

const HOLD_DURATION_SEC = 3;
/** Tolerates a trembling finger. */
const MAX_DRAG_DISTANCE_DP = 40;
const UNLIMITED_DISTANCE_DP = 10_000;

type HoldPhase = 'idle' | 'holding' | 'completed' | 'cancelled';

/** Holds the gesture and its state outside React, so that no render can restart a hold. */
function createHoldRecognizer() {
  let isHolding = false;
  let firstTouch: TouchData | undefined;
  let reportPhase: (phase: HoldPhase) => void = () => {};

  function startHold() {
    isHolding = true;
    reportPhase('holding');
  }

  function endHold(outcome: 'completed' | 'cancelled') {
    if (!isHolding) return;
    isHolding = false;
    reportPhase(outcome);
  }

  function recordFirstTouch({ allTouches }: GestureTouchEvent) {
    firstTouch = allTouches[0];
  }

  function cancelOnDrag({ allTouches: [touch] }: GestureTouchEvent) {
    if (!touch || !firstTouch) return;
    const { absoluteX, absoluteY } = firstTouch;
    const distanceDp = Math.hypot(touch.absoluteX - absoluteX, touch.absoluteY - absoluteY);
    if (distanceDp > MAX_DRAG_DISTANCE_DP) endHold('cancelled');
  }

  const gesture = Gesture.LongPress()
    .withTestId('emergency-hold')
    .minDuration(HOLD_DURATION_SEC * 1000)
    // An alarm or banner that appears during the hold moves the button from under the finger.
    // iOS counts that towards `maxDistance`, so `cancelOnDrag` measures in window coordinates.
    .maxDistance(UNLIMITED_DISTANCE_DP)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    // The worklets compiler captures these callbacks' variables by value, so they only delegate.
    .onTouchesDown((event) => recordFirstTouch(event))
    .onTouchesMove((event) => cancelOnDrag(event))
    .onBegin(() => startHold())
    .onStart(() => endHold('completed'))
    .onFinalize(() => endHold('cancelled'));

  function subscribeToPhase(listener: typeof reportPhase) {
    reportPhase = listener;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') endHold('cancelled');
    });
    return () => {
      isHolding = false;
      subscription.remove();
    };
  }

  return { gesture, subscribeToPhase };
}

/** Calls `onComplete` once for each uninterrupted press of `HOLD_DURATION_SEC`. */
export function useHoldGesture(onComplete: () => void) {
  const [{ gesture, subscribeToPhase }] = useState(createHoldRecognizer);
  const [phase, setPhase] = useState<HoldPhase>('idle');
  const [remainingSec, setRemainingSec] = useState(HOLD_DURATION_SEC);
  const progress = useSharedValue(0);

  const handlePhase = useEffectEvent((nextPhase: HoldPhase) => {
    setPhase(nextPhase);
    setRemainingSec(HOLD_DURATION_SEC);
    if (nextPhase !== 'completed') return;
    onComplete();
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
  });
  useEffect(() => subscribeToPhase((nextPhase) => handlePhase(nextPhase)), [subscribeToPhase]);

  useEffect(() => {
    if (phase !== 'holding') return;
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    // Reduced motion would fill the ring at once, which would misreport the remaining time.
    progress.set(
      withTiming(1, {
        duration: HOLD_DURATION_SEC * 1000,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const tickTimer = setInterval(() => {
      setRemainingSec((seconds) => Math.max(1, seconds - 1));
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
    }, 1000);
    return () => {
      clearInterval(tickTimer);
      progress.set(0);
    };
  }, [phase, progress]);

  return { gesture, phase, remainingSec, progress };
}
