import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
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

test('no notifications', async ({ createMember }) => {
  const { page } = await createMember('Alex Morgan', { route: '/notifications' });
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});
