import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createEnvironment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { renderApp } from '../../../../test/renderApp';

async function openBlockedUsers() {
  const environment = await createEnvironment();
  const items = [{ user: buildUser(), createdAt: '2027-01-09T12:00:00Z' }];
  environment.server.on('GET /blocks', { items });
  await renderApp(environment, { route: '/blocked-users' });
  await screen.findByText('Leo Brandt');
  return environment.server;
}

async function unblockLeo() {
  fireEvent.press(screen.getByRole('button', { name: 'Unblock Leo Brandt' }));
  await screen.findByText('Unblock Leo Brandt?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Unblock' }).at(-1));
}

it('removes an unblocked user from the list', async () => {
  const server = await openBlockedUsers();
  server.on('DELETE /blocks/{userId}', () => undefined);
  server.on('GET /blocks', { items: [] });

  await unblockLeo();

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  expect(server.getRequests('DELETE /blocks/{userId}')).toHaveLength(1);
});

it('keeps the user and says why if unblocking fails', async () => {
  const server = await openBlockedUsers();
  server.on('DELETE /blocks/{userId}', failWith(429, 'rateLimited'));

  await unblockLeo();

  expect(await screen.findByText(/going a bit fast/)).toBeOnTheScreen();
  expect(screen.getByText('Leo Brandt')).toBeOnTheScreen();
});
