import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, test } from '../support/fixtures';
import { getDemoUser } from '../support/users';

test('ranks, points and trophies', async ({ openApp }) => {
  const { page } = await openApp(await getDemoUser('maya_o'), { route: '/ranks' });
  await expect(page.getByText('How to earn points')).toBeVisible();
  await captureScreen(page, 'ranks');

  await page.getByText('Legend', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ranks-tiers');

  await page.getByRole('tab', { name: 'My points' }).click();
  await expect(page.getByText(/^\+\d/).first()).toBeVisible();
  await captureScreen(page, 'ranks-history');

  await openLink(page, '/trophies');
  await expect(page.getByText('In the cabinet')).toBeVisible();
  await captureScreen(page, 'ranks-trophies');
});

test('a new user', async ({ member: { page } }) => {
  await openLink(page, '/ranks');
  await page.getByRole('tab', { name: 'My points' }).click();
  await expect(page.getByText('No points yet')).toBeVisible();
  await captureScreen(page, 'ranks-history-empty');

  await openLink(page, '/trophies');
  await expect(page.getByText('Still to win')).toBeVisible();
  await captureScreen(page, 'ranks-trophies-locked');
});

test('query states of ranks', ({ member }) =>
  captureQueryStates(member, 'ranks', /^\/rank-rules$/, () => openLink(member.page, '/ranks')));

test('query states of ranks-trophies', ({ member }) =>
  captureQueryStates(member, 'ranks-trophies', /\/trophies$/, () =>
    openLink(member.page, '/trophies'),
  ));

test('query states of ranks-history', ({ member }) =>
  captureQueryStates(member, 'ranks-history', /\/point-entries$/, async () => {
    await openLink(member.page, '/ranks');
    await member.page.getByRole('tab', { name: 'My points' }).click();
  }));
