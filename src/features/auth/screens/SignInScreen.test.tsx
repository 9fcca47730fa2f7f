import { fireEvent, screen } from '@testing-library/react-native';
import { createEnvironment, createSignedOutEnvironment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { renderApp } from '../../../../test/renderApp';

async function submitPhone(input: string) {
  fireEvent.changeText(await screen.findByLabelText('Phone number'), input);
  fireEvent.press(screen.getByRole('button', { name: 'Send my code' }));
}

it("preselects the device's country", async () => {
  const environment = createSignedOutEnvironment();
  environment.platform.locale.getRegionCode.mockReturnValue('TR');

  await renderApp(environment);

  expect(await screen.findByText('TR +90')).toBeOnTheScreen();
});

it('switches to the country of a pasted international number', async () => {
  await renderApp(createSignedOutEnvironment());

  fireEvent.changeText(await screen.findByLabelText('Phone number'), '+90 501 234 56 78');

  expect(await screen.findByText('TR +90')).toBeOnTheScreen();
});

it('names the problem of an incomplete number and sends no request', async () => {
  const environment = createSignedOutEnvironment();
  await renderApp(environment);

  await submitPhone('7400');

  expect(await screen.findByRole('alert')).toHaveTextContent(/too short/);
  expect(environment.server.getRequests('POST /auth/request-code')).toEqual([]);
});

it('continues with the earlier code if the same number is submitted again too soon', async () => {
  const environment = createSignedOutEnvironment();
  environment.server.on(
    'POST /auth/request-code',
    failWith(429, 'codeResendTooSoon', { retryAfterSeconds: 40 }),
  );
  await renderApp(environment);

  await submitPhone('07400 123456');

  expect(await screen.findByText(/^Send a new code in 0:[1-4]\d$/)).toBeOnTheScreen();
});

it('says how long the hourly limit lasts', async () => {
  const environment = createSignedOutEnvironment();
  environment.server.on(
    'POST /auth/request-code',
    failWith(429, 'codeHourlyLimit', { retryAfterSeconds: 1_450 }),
  );
  await renderApp(environment);

  await submitPhone('07400 123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in 25 minutes/);
});

it('explains a sign-out by the server', async () => {
  const environment = await createEnvironment({ isProfileComplete: false });
  environment.server.on('GET /username-availability', failWith(401, 'unauthenticated'));
  await renderApp(environment);

  fireEvent.changeText(await screen.findByLabelText('Username'), 'maya');

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
