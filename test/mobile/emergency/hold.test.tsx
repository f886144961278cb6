import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState, DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, pressButton, renderApp, server } from '../support';
import { emitHoldStates, finishHold, getCommandRequests, startHold } from './holdGesture';

jest.mock('expo-haptics');

const getButton = () => screen.getByRole('button', { name: /^SOS/ });

test('counts 3, 2, 1 with haptics through a status refresh, and sends one emergency', async () => {
  const scenario = server.createScenario();
  await renderApp({ scenario });
  const gesture = getByGestureTestId('emergency-hold');
  expect(gesture.config.minDurationMs).toBe(3000);

  await startHold();
  expect(getButton()).toHaveTextContent('3Hold on');
  scenario.panel.emitEvent({ zone: scenario.devices.patioDoor.zone, code: 'intrusion' });
  await advanceTime(1);
  expect(screen.getByText('1 sensor open')).toBeVisible();
  expect(getByGestureTestId('emergency-hold')).toBe(gesture);
  expect(getButton()).toHaveTextContent('2Hold on');
  await advanceTime(1);
  expect(getButton()).toHaveTextContent('1Hold on');
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(3);
  expect(getCommandRequests()).toHaveLength(0);

  await finishHold();
  await advanceTime(10);
  expect(getCommandRequests()).toMatchObject([{ body: { action: 'emergency' } }]);
});

test.each([
  ['fails on release or drag', State.FAILED],
  ['is cancelled by a scroll', State.CANCELLED],
])('sends nothing and explains the hold when the gesture %s', async (_cause, endState) => {
  await renderApp({ scenario: server.createScenario() });
  await startHold();
  await advanceTime(2);
  await emitHoldStates(State.BEGAN, endState);
  await advanceTime(5);
  expect(screen.getByText('Nothing was sent. Hold the button for 3 seconds.')).toBeVisible();
  expect(getCommandRequests()).toHaveLength(0);
});

test.each(['background', 'inactive'])(
  'sends nothing when the app becomes %s during a hold',
  async (appState) => {
    AppState.addEventListener.mockClear();
    await renderApp({ scenario: server.createScenario() });
    await startHold();
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
    await finishHold();
    expect(getCommandRequests()).toHaveLength(0);
  },
);

describe('finger movement', () => {
  const [TOUCHES_DOWN, TOUCHES_MOVE] = [1, 2];

  function emitTouch(eventType, { y, absoluteY }) {
    const { handlerTag } = getByGestureTestId('emergency-hold');
    const allTouches = [{ id: 0, x: 80, y, absoluteX: 195, absoluteY }];
    act(() =>
      DeviceEventEmitter.emit('onGestureHandlerEvent', { handlerTag, eventType, allTouches }),
    );
  }

  test.each([
    ['a banner moves the button from under a trembling finger', { y: -40, absoluteY: 503 }, 1],
    ['the finger drags away', { y: 140, absoluteY: 560 }, 0],
  ])('when %s (%j), the hold sends %i requests', async (_case, touch, expectedCount) => {
    await renderApp({ scenario: server.createScenario() });
    emitTouch(TOUCHES_DOWN, { y: 80, absoluteY: 500 });
    await startHold();
    emitTouch(TOUCHES_MOVE, touch);
    // The iOS recognizer compares `maxDist` with the movement in the view's coordinates.
    expect(getByGestureTestId('emergency-hold').config.maxDist).toBeGreaterThan(
      Math.abs(touch.y - 80),
    );
    await finishHold();
    expect(getCommandRequests()).toHaveLength(expectedCount);
  });
});

test.each([
  ['TalkBack', 'accessibilityAction', { actionName: 'activate' }],
  ['VoiceOver', 'accessibilityTap', {}],
])('asks a %s user for confirmation', async (_screenReader, eventName, nativeEvent) => {
  await renderApp({ scenario: server.createScenario() });
  const activateButton = () => fireEvent(getButton(), eventName, { nativeEvent });
  activateButton();
  await pressButton('Cancel');
  expect(getCommandRequests()).toHaveLength(0);

  activateButton();
  await pressButton('Send emergency');
  expect(getCommandRequests()).toHaveLength(1);
});
