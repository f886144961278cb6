import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { server, waitUntilSettled } from '../support';
import { COMMAND_ROUTE } from '../support/routes';

export const getCommandRequests = () => server.getRequests(COMMAND_ROUTE);

/** Emits the native recognizer's transition between each consecutive pair of `states`. */
export async function emitHoldStates(...states) {
  const { handlerTag } = getByGestureTestId('emergency-hold');
  states.slice(1).forEach((state, index) => {
    const event = { handlerTag, state, oldState: states[index] };
    act(() => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
  });
  await waitUntilSettled();
}

export const startHold = () => emitHoldStates(State.UNDETERMINED, State.BEGAN);
export const finishHold = () => emitHoldStates(State.BEGAN, State.ACTIVE, State.END);

export async function completeHold() {
  await startHold();
  await finishHold();
}
