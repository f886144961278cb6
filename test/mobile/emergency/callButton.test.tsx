import { act, screen } from '@testing-library/react-native';
import { toastShown } from '../../../mobile/src/store/slices/toastSlice';
import { renderApp, server } from '../support';
import { COMMAND_ROUTE } from '../support/routes';
import { completeHold } from './holdGesture';

test('dismisses an earlier toast, which would cover the call button', async () => {
  const app = await renderApp({ scenario: server.createScenario(), role: 'arm' });
  server.failRequests(COMMAND_ROUTE, 'service_unavailable');
  act(() => void app.runtime.store.dispatch(toastShown({ message: 'Saved' })));
  expect(screen.getByTestId('toast')).toBeOnTheScreen();
  await completeHold();
  expect(screen.getByRole('button', { name: 'Call 112' })).toBeVisible();
  expect(screen.queryByTestId('toast')).toBeNull();
});
