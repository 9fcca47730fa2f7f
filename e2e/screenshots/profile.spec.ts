import type { Page } from '@playwright/test';
import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, openTab, test } from '../support/fixtures';
import { createUser, getDemoUser } from '../support/users';

async function openOwnProfile(page: Page) {
  await openTab(page, 'Profile');
  await expect(page.getByRole('button', { name: /^Rank \d+,/ })).toBeVisible();
}

async function scrollDown(page: Page) {
  await page.getByRole('tab', { name: 'About' }).hover();
  await page.mouse.wheel(0, 380);
}

test('own profile', async ({ openApp }) => {
  const { page } = await openApp(await getDemoUser('maya_o'));
  await openOwnProfile(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureScreen(page, 'profile-own');

  await page.getByRole('tab', { name: 'Albums' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureScreen(page, 'profile-own-albums');

  await page.getByRole('tab', { name: 'About' }).click();
  await scrollDown(page);
  await captureScreen(page, 'profile-own-about');
});

test('visitors and editing', async ({ openApp }) => {
  const { page } = await openApp(await getDemoUser('maya_o'));
  await openOwnProfile(page);
  await page.getByRole('button', { name: /^Visitors/ }).click();
  await expect(page.getByRole('button', { name: /^Uma Rao, \d/ })).toBeVisible();
  await captureScreen(page, 'profile-visitors');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen(page, 'profile-edit');

  await page.getByRole('textbox', { name: 'Display name' }).fill('');
  await page
    .getByRole('textbox', { name: 'Mood' })
    .fill('Far too nervous about Saturday to think straight');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'profile-edit-invalid');
});

test('new user', async ({ member: { page, context } }) => {
  await openOwnProfile(page);
  await captureScreen(page, 'profile-new');

  await page.getByRole('button', { name: 'Visitors' }).click();
  await expect(page.getByText('No visitors yet')).toBeVisible();
  await captureScreen(page, 'profile-visitors-empty');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'About' }).click();
  await context.setOffline(true);
  await captureScreen(page, 'profile-offline');
});

test('moderator', async ({ openApp }) => {
  const { page } = await openApp(await getDemoUser('ines_d'));
  await openOwnProfile(page);
  await captureScreen(page, 'profile-moderator');
});

test('a friend', async ({ openApp }) => {
  const { user } = await getDemoUser('leo_b');
  const { page } = await openApp(await getDemoUser('maya_o'), { route: `/users/${user.id}` });
  await expect(page.getByRole('button', { name: 'Challenge to a game' })).toBeVisible();
  await captureScreen(page, 'profile-friend');

  await page.getByRole('tab', { name: 'Friends' }).click();
  await scrollDown(page);
  await captureScreen(page, 'profile-friend-scrolled');

  await page.getByRole('button', { name: 'More options' }).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'profile-menu');
});

test('a stranger with the longest names', async ({ member: { page } }) => {
  const { user } = await getDemoUser('max_featherstonhaugh');
  await openLink(page, `/users/${user.id}`);
  await expect(page.getByRole('button', { name: 'Message', exact: true })).toBeVisible();
  await captureScreen(page, 'profile-stranger');
});

test('right-to-left text', async ({ member: { page } }) => {
  const { api, user } = await createUser();
  const body = {
    displayName: 'نور حداد',
    mood: 'متوترة قبل الديربي! 😬',
    about: 'أشجع الفريق منذ 2009، ولا أغيب عن أي مباراة على أرضنا.',
  };
  await api.put('/me/profile', { body });
  await openLink(page, `/users/${user.id}`);
  await page.getByRole('tab', { name: 'About' }).click();
  await captureScreen(page, 'profile-right-to-left');
});

test('loading, failed and unavailable', async ({ member: { page }, expectedErrors }) => {
  expectedErrors.push(/status of 500/);
  const [slow, failing] = [await createUser(), await createUser()];
  await page.route(`**/users/${slow.user.id}/profile`, () => undefined);
  await page.route(`**/users/${failing.user.id}/profile`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'internal' } }),
  );

  await openLink(page, `/users/${slow.user.id}`);
  await captureScreen(page, 'profile-loading');

  await openLink(page, `/users/${failing.user.id}`);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'profile-error');

  await openLink(page, `/users/${crypto.randomUUID()}`);
  await expect(page.getByText('Profile not available')).toBeVisible();
  await captureScreen(page, 'profile-unavailable');
});

test('query states of profile-visitors', ({ member }) =>
  captureQueryStates(member, 'profile-visitors', /^\/me\/visits$/, async () => {
    await openOwnProfile(member.page);
    await expect(member.page.getByText('Nothing here yet')).toBeVisible();
    await member.page.getByRole('button', { name: 'Visitors' }).click();
  }));
