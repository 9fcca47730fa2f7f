import { buildUser } from '../../../../test/builders';
import { createEnvironment } from '../../../../test/environment';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute, navigateTo, renderApp } from '../../../../test/renderApp';

it('opens the profile of the user that an action concerns', async () => {
  const environment = await createEnvironment();
  const user = buildUser({ displayName: 'Dan Cole' });
  const action = {
    id: 'action-1',
    type: 'liftSuspension',
    user,
    moderator: buildUser(),
    createdAt: '2027-01-09T12:00:00Z',
  };
  environment.server.on('GET /moderation/actions', { items: [action] });
  await renderApp(environment);
  await navigateTo('AuditLog');

  await pressButton(/^Dan Cole/);

  expect(getCurrentRoute()).toEqual({ name: 'UserProfile', params: { userId: user.id } });
});
