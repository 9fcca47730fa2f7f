import { fireEvent, screen } from '@testing-library/react-native';
import { createEnvironment } from '../../../../test/environment';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';

beforeEach(async () => {
  const environment = await createEnvironment();
  environment.server.on('GET /operator', { contactEmail: 'help@floodlight.example' });
  await renderApp(environment, { route: '/settings' });
  await screen.findByText('help@floodlight.example');
});

it('shows the app version', () => {
  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});

it.each([
  ['Notifications', 'AlertSettings'],
  ['Blocked users', 'BlockList'],
  ['Community rules', 'CommunityRules'],
  ['Privacy notice', 'Privacy'],
  ['Delete account', 'DeleteAccount'],
])('opens %s', (name, expected) => {
  fireEvent.press(screen.getByText(name));

  expect(getCurrentRoute().name).toBe(expected);
});
