import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks';
import { sendEmergency, type EmergencyOutcome } from '../../tasks/emergency/sendEmergency';
import { useNavigation } from '@react-navigation/native';

/** An emergency that is unconfirmed for this long is shown as not sent. */
const SENDING_TIMEOUT_MS = 3000;

type RequestState = EmergencyOutcome | { status: 'sending' | 'retrying' };

/** Sends an emergency on mount, with one idempotency key, for as long as the screen is visible. */
export function useEmergencyRequest(systemId: string) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [idempotencyKey] = useState(() => nanoid());
  const [restartCount, setRestartCount] = useState(0);
  const [state, setState] = useState<RequestState>({ status: 'sending' });

  useEffect(() => {
    const controller = new AbortController();
    const removeBlurListener = navigation.addListener('blur', () => controller.abort());
    const showRetrying = () => setState({ status: 'retrying' });
    const timer = setTimeout(showRetrying, SENDING_TIMEOUT_MS);
    void sendEmergency(runtime, {
      systemId,
      idempotencyKey,
      signal: controller.signal,
      onRetry: showRetrying,
    }).then((outcome) => {
      clearTimeout(timer);
      setState(outcome);
    });
    return () => {
      controller.abort();
      clearTimeout(timer);
      removeBlurListener();
    };
  }, [runtime, navigation, systemId, idempotencyKey, restartCount]);

  function restartRequest(): void {
    setState({ status: 'sending' });
    setRestartCount(restartCount + 1);
  }

  return { state, restartRequest };
}
