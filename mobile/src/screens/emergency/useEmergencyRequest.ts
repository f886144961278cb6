import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useAppSelector, useRuntime, useSystemStatus } from '../../hooks';
import { selectUser } from '../../store/slices/sessionSlice';
import { sendEmergency, type EmergencyOutcome } from '../../tasks/emergency/sendEmergency';

/** An emergency that is unconfirmed for this long is shown as not sent. */
const SENDING_TIMEOUT_MS = 3000;

type RequestState = EmergencyOutcome | { status: 'sending' | 'retrying' };

/** The user's emergency, once the status shows a hold that it lacked on mount. */
function useConfirmedIncidentId(): string | undefined {
  const userId = useAppSelector(selectUser)?.id;
  const emergency = useSystemStatus().activeIncidents.find(({ senderId }) => senderId === userId);
  const lastHoldTime = emergency?.triggers.at(-1)?.triggeredAt;
  const [initialHoldTime] = useState(lastHoldTime);
  return lastHoldTime === initialHoldTime ? undefined : emergency?.id;
}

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

  // The status confirms an emergency whose response was lost.
  const confirmedIncidentId = useConfirmedIncidentId();
  const incidentId = state.status === 'sent' ? state.incidentId : confirmedIncidentId;
  return { state, incidentId, restartRequest };
}
