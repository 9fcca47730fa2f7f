import { captureScreen } from '../support/captureScreen';
import { expect, openLink, test } from '../support/fixtures';
import { getDemoUser } from '../support/users';

test('list and settings', async ({ openApp }) => {
  const { page, context } = await openApp(await getDemoUser('maya_o'), {
    route: '/notifications',
    permissions: ['notifications'],
  });
  await expect(page.getByRole('button', { name: /unread$/i }).first()).toBeVisible();
  await captureScreen(page, 'notifications-list');

  await context.setOffline(true);
  await captureScreen(page, 'notifications-offline');

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'Feed' }).click();
  await captureScreen(page, 'notifications-settings');
});

test('states of a new member', async ({ member: { page } }) => {
  await page.route(/\/notifications$/, (route) => route.abort());
  await openLink(page, '/notifications');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'notifications-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});

test('loading', async ({ createMember }) => {
  const { page } = await createMember('Alex Morgan', { permissions: ['notifications'] });
  await page.route(/\/notifications$/, () => undefined);
  await openLink(page, '/notifications');
  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
  await captureScreen(page, 'notifications-loading');
});
