import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, test } from '../support/fixtures';

async function redeemCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Your code' }).fill(code);
  await page.getByRole('button', { name: 'Redeem' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
}

test('gift code', async ({ member: { page } }) => {
  await openLink(page, '/gift-code');
  await expect(page.getByText('Got a code?')).toBeVisible();
  await captureScreen(page, 'gift-code');

  await redeemCode(page, 'LAST-SEASON');
  await captureScreen(page, 'gift-code-expired');

  await redeemCode(page, 'KICKOFF50');
  await expect(page.getByText('+50 points')).toBeVisible();
  await captureScreen(page, 'gift-code-points');

  await page.getByRole('button', { name: 'Enter another code' }).click();
  await redeemCode(page, 'GOLDENTICKET');
  await captureScreen(page, 'gift-code-trophy');
});
