import { fireEvent, screen } from '@testing-library/react-native';
import { buildImage } from '../../../../test/builders';
import { createEnvironment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { renderApp } from '../../../../test/renderApp';

async function openSetupScreen() {
  const environment = await createEnvironment({
    isProfileComplete: false,
    username: '',
    displayName: '',
  });
  const { server, account } = environment;
  server.on('GET /username-availability', ({ query }) => ({
    username: query.username,
    isAvailable: query.username !== 'maya',
  }));
  server.on('PUT /me/setup', ({ body }) => {
    const completedAccount = { ...account, ...body, isProfileComplete: true };
    server.on('GET /me', completedAccount);
    return completedAccount;
  });
  await renderApp(environment);
  await screen.findByText('Make it yours');
  return environment;
}

function submitNames(displayName: string, username: string) {
  fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
  fireEvent.changeText(screen.getByLabelText('Username'), username);
  fireEvent.press(screen.getByRole('button', { name: 'Join Floodlight' }));
}

it.each([
  ['ILKER_9', /@ilker_9 is available/],
  ['Maya', /That username is taken/],
])('shows the availability of "%s" while typing', async (input, expected) => {
  await openSetupScreen();

  fireEvent.changeText(screen.getByLabelText('Username'), input);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('saves the normalized names and opens Home', async () => {
  const { server } = await openSetupScreen();

  submitNames(' İlker Demir ', '@İLKER_9');

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
  expect(server.getRequests('PUT /me/setup')[0].body).toEqual({
    displayName: 'İlker Demir',
    username: 'ilker_9',
  });
});

it('refuses a display name of 41 characters', async () => {
  const { server } = await openSetupScreen();

  submitNames('🔥'.repeat(41), 'ilker_9');

  expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
  expect(server.getRequests('PUT /me/setup')).toEqual([]);
});

it('keeps the names if the username is taken just before saving', async () => {
  const { server } = await openSetupScreen();
  server.on('PUT /me/setup', failWith(409, 'usernameTaken'));

  submitNames('İlker Demir', 'ilker_9');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That username is taken/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('İlker Demir');
});

it('completes the profile with the avatar after a failed upload is retried', async () => {
  const { server, platform } = await openSetupScreen();
  const image = buildImage();
  platform.imagePicker.pickImages.mockResolvedValue([
    { uri: 'file:///a.jpg', width: 9, height: 9 },
  ]);
  server.on('POST /media', failWith(429, 'rateLimited'));
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  await screen.findByRole('button', { name: 'Remove photo' });
  submitNames('İlker Demir', 'ilker_9');
  await screen.findByRole('alert');
  server.on('POST /media', image);

  fireEvent.press(screen.getByText('Retry'));

  await screen.findByRole('tab', { name: 'Feed' });
  expect(server.getRequests('PUT /me/setup')[0].body).toMatchObject({ avatarId: image.id });
});
