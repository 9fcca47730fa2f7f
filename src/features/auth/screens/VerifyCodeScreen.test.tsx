import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../../test/builders';
import { createSignedOutEnvironment } from '../../../../test/environment';
import { dropResponse, failWith } from '../../../../test/fakeServer';
import { navigateTo, renderApp } from '../../../../test/renderApp';

const phone = '+447400123456';

async function openCodeScreen() {
  const environment = createSignedOutEnvironment();
  await renderApp(environment);
  await navigateTo('VerifyCode', { phone, resendAt: Date.now() });
  return environment.server;
}

async function enterCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), text);
}

it('leads a new user to profile setup', async () => {
  const server = await openCodeScreen();
  server.on('POST /auth/verify', {
    token: 'token',
    user: buildAccount({ isProfileComplete: false }),
  });

  await enterCode('123 456');

  expect(await screen.findByText('Make it yours')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/verify')[0].body).toMatchObject({ phone, code: '123456' });
});

it('shows the tries that are left after a wrong code', async () => {
  const server = await openCodeScreen();
  server.on('POST /auth/verify', failWith(400, 'codeIncorrect', { attemptsLeft: 3 }));

  await enterCode('123456');

  expect(await screen.findByText('That code is not right. 3 tries left.')).toBeOnTheScreen();
});

it.each([
  ['the last wrong try', failWith(400, 'codeIncorrect', { attemptsLeft: 0 })],
  ['a locked code', failWith(429, 'codeLocked', { retryAfterSeconds: 30 })],
  ['an expired code', failWith(400, 'codeExpired')],
])('locks the input after %s', async (_, response) => {
  const server = await openCodeScreen();
  server.on('POST /auth/verify', response);

  await enterCode('123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Ask for a new/);
  expect(screen.getByLabelText('Six-digit code')).toHaveProp('readOnly', true);
});

it('unlocks and clears the input when a new code is sent', async () => {
  const server = await openCodeScreen();
  server.on('POST /auth/verify', failWith(400, 'codeExpired'));
  server.on('POST /auth/request-code', { phone, resendAfterSeconds: 60 });
  await enterCode('123456');
  await screen.findByRole('alert');

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/A new code is on its way/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveProp('readOnly', false);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('retries a lost response with the same requestId', async () => {
  const server = await openCodeScreen();
  server.on('POST /auth/verify', dropResponse);
  await enterCode('123456');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.on('POST /auth/verify', failWith(400, 'codeIncorrect', { attemptsLeft: 4 }));

  fireEvent.press(retryButton);

  await screen.findByText(/4 tries left/);
  const requests = server.getRequests('POST /auth/verify');
  expect(requests.at(-1).body).toEqual(requests[0].body);
  expect(requests[0].body.requestId).toEqual(expect.any(String));
});

it('shows the end of a temporary suspension in local time', async () => {
  const server = await openCodeScreen();
  const suspendedUntil = new Date(2027, 2, 28, 16, 30).toISOString();
  server.on('POST /auth/verify', failWith(403, 'suspended', { suspendedUntil }));

  await enterCode('123456');

  expect(await screen.findByText(/again on 28 March 2027 at 16:30/)).toBeOnTheScreen();
});

it("shows a permanent suspension with the operator's contact", async () => {
  const server = await openCodeScreen();
  server.on('POST /auth/verify', failWith(403, 'suspended', { permanent: true }));
  server.on('GET /operator', { contactEmail: 'help@example.com' });

  await enterCode('123456');

  expect(await screen.findByText(/suspended your account permanently/)).toBeOnTheScreen();
  expect(await screen.findByText('help@example.com')).toBeOnTheScreen();
});

it("shows when a deleted account's number is free again", async () => {
  const server = await openCodeScreen();
  const availableAt = new Date(2027, 1, 9, 12).toISOString();
  server.on('POST /auth/verify', failWith(403, 'phoneOnHold', { availableAt }));

  await enterCode('123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(/from 9 February 2027/);
});
