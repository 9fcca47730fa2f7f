import { fireEvent, screen } from '@testing-library/react-native';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute, navigateTo, renderApp } from '../../../../test/renderApp';

const updateRoute = 'PUT /me/profile';
let environment: Environment;

async function saveProfile() {
  await pressButton('Save');
  await screen.findByText('Profile saved');
  return environment.server.getRequests(updateRoute)[0]?.body;
}

beforeEach(async () => {
  environment = await createEnvironment({ about: 'Row F', avatarUrl: '/media/avatar.jpg' });
  environment.server.on(updateRoute, environment.account);
  await renderApp(environment);
  await navigateTo('EditProfile');
});

it('saves trimmed text and keeps the avatar', async () => {
  fireEvent.changeText(screen.getByLabelText('Mood'), ' Hopeful ');

  const actual = await saveProfile();

  const expected = {
    displayName: 'Maya Okafor',
    mood: 'Hopeful',
    about: 'Row F',
    removeAvatar: false,
  };
  expect(actual).toEqual(expected);
});

it('leaves without a question after saving', async () => {
  fireEvent.changeText(screen.getByLabelText('Mood'), 'Hopeful');

  await saveProfile();

  expect(getCurrentRoute().name).toBe('Feed');
});

it('removes the avatar', async () => {
  await pressButton('Remove photo');

  expect(await saveProfile()).toMatchObject({ removeAvatar: true });
});

it('refuses a mood of 41 characters without a request', async () => {
  fireEvent.changeText(screen.getByLabelText('Mood'), '🏆'.repeat(41));

  await pressButton('Save');

  expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
  expect(environment.server.getRequests(updateRoute)).toEqual([]);
});

it('keeps the text when saving fails', async () => {
  environment.server.on(updateRoute, failWith(429, 'rateLimited'));
  fireEvent.changeText(screen.getByLabelText('Mood'), 'Hopeful');

  await pressButton('Save');

  expect(await screen.findByText(/going a bit fast/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mood')).toHaveDisplayValue('Hopeful');
});

it('asks before discarding changes', async () => {
  fireEvent.changeText(screen.getByLabelText('Mood'), 'Hopeful');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
