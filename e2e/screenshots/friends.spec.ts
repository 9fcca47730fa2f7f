import { captureScreen } from '../support/captureScreen';
import { expect, openTab, test } from '../support/fixtures';
import { getDemoUser } from '../support/users';

test('requests and search', async ({ openApp }) => {
  const { page } = await openApp(await getDemoUser('maya_o'), { route: '/friend-requests' });
  await expect(page.getByRole('button', { name: 'Accept, Zoe Hart' })).toBeVisible();
  await captureScreen(page, 'friends-requests');

  await openTab(page, 'Sent');
  await expect(page.getByRole('button', { name: 'Cancel request, Bo Chen' })).toBeVisible();
  await captureScreen(page, 'friends-requests-sent');

  await page.getByRole('button', { name: 'Find friends' }).click();
  await expect(page.getByText('Suggested for you')).toBeVisible();
  await captureScreen(page, 'friends-suggestions');

  const searchField = page.getByRole('textbox', { name: /^Search/ });
  await searchField.fill('nobody by this name');
  await expect(page.getByText('No one found')).toBeVisible();
  await captureScreen(page, 'friends-search-empty');

  await searchField.fill('_h');
  await expect(page.getByRole('button', { name: 'Respond, Zoe Hart' })).toBeVisible();
  await captureScreen(page, 'friends-search');

  await page.getByRole('button', { name: 'Friends, Noor Haddad' }).click();
  await expect(page.getByRole('button', { name: 'Unfriend' })).toBeInViewport();
  await captureScreen(page, 'friends-unfriend');
});

test('no requests', async ({ createMember }) => {
  const { page } = await createMember('Alex Morgan', { route: '/friend-requests' });
  await expect(page.getByText('No requests waiting')).toBeVisible();
  await captureScreen(page, 'friends-requests-empty');
});

test('friends tab', async ({ openApp }) => {
  const { page } = await openApp(await getDemoUser('maya_o'));
  await openTab(page, 'Profile');
  await openTab(page, 'Friends');
  await expect(page.getByText('2 waiting for your answer')).toBeVisible();
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'friends-tab');
});
