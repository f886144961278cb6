import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { toastShown } from '../../../mobile/src/store/slices/toastSlice';
import { pressButton, renderApp, server } from '../support';

const getModal = () => screen.UNSAFE_getByType(Modal);

async function openSheet() {
  const app = await renderApp({ member: server.createUser(), route: 'Profile' });
  await pressButton('Sign out');
  return app;
}

test('shows a toast inside the open sheet, and keeps it when the sheet closes', async () => {
  const { runtime } = await openSheet();
  act(() => void runtime.store.dispatch(toastShown({ error: { code: 'command_timeout' } })));
  expect(screen.getAllByTestId('toast')).toHaveLength(1);
  expect(within(getModal()).getByText('Panel did not respond')).toBeOnTheScreen();

  await pressButton('Cancel');
  expect(screen.getByText('Panel did not respond')).toBeOnTheScreen();
});

test('closes a sheet on iOS without the animation that would block the next one', async () => {
  await openSheet();
  expect(getModal().props.animationType).toBe('fade');
  fireEvent(getModal(), 'show');
  expect(getModal().props.animationType).toBe('none');
});
