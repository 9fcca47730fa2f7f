import { fireEvent, screen } from '@testing-library/react-native';
import { createEnvironment, createSignedOutEnvironment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { getCurrentRoute, navigateTo, renderApp } from '../../../../test/renderApp';

const phone = '+447400123456';
const verifyRoute = 'POST /auth/verify';

async function requestDeletionCode(environment, response = { phone, resendAfterSeconds: 60 }) {
  environment.server.on('POST /auth/request-code', response);
  await renderApp(environment);
  await navigateTo('DeleteAccount', { phone });
  fireEvent.press(await screen.findByRole('button', { name: 'Send me a code' }));
}

async function enterCode() {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');
}

it('deletes the account with a deletion code and clears the session', async () => {
  const environment = await createEnvironment();
  const { server, platform } = environment;
  server.on(verifyRoute, () => undefined);
  await requestDeletionCode(environment);

  await enterCode();

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('SignIn');
  expect(await platform.keychain.getToken()).toBeFalsy();
  for (const route of ['POST /auth/request-code', verifyRoute]) {
    expect(server.getRequests(route)[0].body).toMatchObject({ phone, purpose: 'accountDeletion' });
  }
});

it('keeps the session after a wrong code', async () => {
  const environment = await createEnvironment();
  environment.server.on(verifyRoute, failWith(400, 'codeIncorrect', { attemptsLeft: 4 }));
  await requestDeletionCode(environment);

  await enterCode();

  expect(await screen.findByText('That code is not right. 4 tries left.')).toBeOnTheScreen();
  expect(await environment.platform.keychain.getToken()).toBeTruthy();
});

it('says why no code could be sent', async () => {
  const refusal = failWith(429, 'codeHourlyLimit', { retryAfterSeconds: 600 });

  await requestDeletionCode(await createEnvironment(), refusal);

  expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
});

it('tells a suspended number that its account is already deleted', async () => {
  const environment = createSignedOutEnvironment();
  environment.server.on(verifyRoute, failWith(404, 'notFound'));
  await requestDeletionCode(environment);

  await enterCode();

  expect(await screen.findByText(/already deleted/)).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('SignIn');
});
