import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createEnvironment } from '../../../../test/environment';
import { renderApp } from '../../../../test/renderApp';
import { enqueueWrite } from '../../../shared/offline/writeQueue';
import { registerWriteTypes } from '../../../shared/offline/writeType';

/** Profile setup has a sign-out button, and the write queue sends nothing before it is complete. */
async function openSetupScreen() {
  const environment = await createEnvironment({ isProfileComplete: false });
  await renderApp(environment);
  await screen.findByRole('button', { name: 'Sign out' });
  return environment;
}

async function openConfirmation() {
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  return within(await screen.findByLabelText('Sign out?'));
}

it('returns to sign-in and revokes the token after a confirmation', async () => {
  const { server } = await openSetupScreen();
  const confirmation = await openConfirmation();

  fireEvent.press(confirmation.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1);
});

it('warns about unsent items', async () => {
  await openSetupScreen();
  const noteWrite = { name: 'note', send: jest.fn(), onSuccess: jest.fn() };
  registerWriteTypes(noteWrite);
  await act(async () => enqueueWrite(noteWrite, {}));

  const confirmation = await openConfirmation();

  expect(confirmation.getByText(/1 item has not been sent yet/)).toBeOnTheScreen();
});
