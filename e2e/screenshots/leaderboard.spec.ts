import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, test } from '../support/fixtures';
import { getDemoUser } from '../support/users';

test('leaderboard', async ({ openApp }) => {
  const { page } = await openApp(await getDemoUser('maya_o'), { route: '/leaderboard' });
  const ownRow = page.getByRole('button', { name: /^You are/ });
  await expect(ownRow).toBeVisible();
  await captureScreen(page, 'leaderboard-week');

  await ownRow.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'leaderboard-breakdown');
});

test('all time, as an unranked user', async ({ member: { page } }) => {
  await openLink(page, '/leaderboard');
  await page.getByRole('tab', { name: 'All time' }).click();
  await expect(page.getByRole('button', { name: /^Number 1,/ }).first()).toBeVisible();
  await captureScreen(page, 'leaderboard-all-time');
});

test('the start of a week', async ({ member: { page, api } }) => {
  const leaderboard = await api.get('/leaderboard', { query: { period: 'week' } });
  await page.route('**/leaderboard?period=week', (route) =>
    route.fulfill({ json: { ...leaderboard, entries: [] } }),
  );

  await openLink(page, '/leaderboard');
  await expect(page.getByText('A fresh week')).toBeVisible();
  await captureScreen(page, 'leaderboard-empty');
});

test('query states of leaderboard', ({ member }) =>
  captureQueryStates(member, 'leaderboard', /^\/leaderboard$/, () =>
    openLink(member.page, '/leaderboard'),
  ));
