import type { Page } from '@playwright/test';
import { expect, openLink, openTab, test } from './support/fixtures';

async function redeemCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Your code' }).fill(code);
  await page.getByRole('button', { name: 'Redeem' }).click();
}

test('a gift code raises the rank, once', async ({ member: { page } }) => {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Gift code' }).click();

  await redeemCode(page, ' kick-off 50');
  await expect(page.getByText('+50 points')).toBeVisible();

  await page.getByRole('button', { name: 'Enter another code' }).click();
  await redeemCode(page, 'KICKOFF50');
  await expect(page.getByText('You’ve already redeemed this code.')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: 'Rank 2, Academy prospect, 50 points' }),
  ).toBeVisible();
});

test('a redemption whose response is lost shows its reward', async ({ member: { page, api } }) => {
  const lostStatuses: number[] = [];
  await page.route(
    '**/gift-code-redemptions',
    async (route) => {
      lostStatuses.push((await route.fetch()).status());
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  await openLink(page, '/gift-code');

  await redeemCode(page, 'KICKOFF50');

  await expect(page.getByText('+50 points')).toBeVisible();
  expect(lostStatuses).toEqual([201]);
  expect((await api.get('/me')).points).toBe(50);
});
