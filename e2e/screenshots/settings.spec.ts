import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getDemoUser } from '../support/users';

test('settings', async ({ openApp }) => {
  const { page } = await openApp(await getDemoUser('maya_o'), { route: '/settings' });
  await expect(page.getByText('Version')).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByText(/^Floodlight is an independent/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await page.getByRole('button', { name: 'Privacy notice' }).click();
  await expect(page.getByText('What we keep')).toBeVisible();
  await captureScreen(page, 'settings-privacy');
});
