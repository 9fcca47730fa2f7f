import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { enterCode, getWrongCode, requestCode, signIn } from '../support/signIn';
import { createPhoneNumber, getSmsCode } from '../support/users';

const photoPath = join(__dirname, '../../src/assets/images/stadium.jpg');

function refuseVerification(page: Page, status: number, error: object) {
  return page.route('**/auth/verify', (route) => route.fulfill({ status, json: error }));
}

test.beforeEach(({ page }) => page.goto('/'));

test('sign-in', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Phone number' }).fill('7400 123456');
  await captureScreen(page, 'auth-sign-in');

  await page.getByRole('textbox', { name: 'Phone number' }).fill('7400');
  await page.getByRole('button', { name: 'Send my code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-invalid');
});

test('country list', async ({ page }) => {
  await page.getByRole('button', { name: /^Country/ }).click();
  await expect(page.getByRole('button', { name: 'Albania, +355' })).toBeInViewport();
  await captureScreen(page, 'auth-countries');

  await page.getByRole('textbox', { name: 'Search by name or code' }).fill('Atlantis');
  await expect(page.getByText('No country found')).toBeVisible();
  await captureScreen(page, 'auth-countries-empty');
});

test('community rules', async ({ page }) => {
  await page.getByRole('link', { name: /Community rules/ }).click();
  await expect(page.getByText('No hate')).toBeVisible();
  await captureScreen(page, 'auth-rules');
});

test('code', async ({ page, context }) => {
  const phone = createPhoneNumber();
  await requestCode(page, phone);
  const code = await getSmsCode(phone);
  await enterCode(page, '481');
  await captureScreen(page, 'auth-code');

  await context.setOffline(true);
  await enterCode(page, getWrongCode(code, 1));
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'auth-code-offline');

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('4 tries left')).toBeVisible();
  await captureScreen(page, 'auth-code-wrong');

  await refuseVerification(page, 429, { code: 'codeLocked', retryAfterSeconds: 0 });
  await enterCode(page, getWrongCode(code, 2));
  await expect(page.getByText('Too many wrong tries')).toBeVisible();
  await captureScreen(page, 'auth-code-locked');
});

test('profile setup', async ({ page }) => {
  await signIn(page, createPhoneNumber());
  await expect(page.getByRole('heading', { name: 'Make it yours' })).toBeVisible();
  await captureScreen(page, 'auth-setup');

  await page.getByRole('textbox', { name: 'Display name' }).fill('Maya Okafor');
  await page.getByRole('textbox', { name: 'Username' }).fill('maya_o');
  await expect(page.getByText('That username is taken')).toBeVisible();
  await captureScreen(page, 'auth-setup-taken');

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles(photoPath);
  await page.getByRole('textbox', { name: 'Username' }).fill('maya_in_row_z');
  await expect(page.getByText('is available')).toBeVisible();
  await captureScreen(page, 'auth-setup-complete');

  await page.route('**/media?*', (route) => route.abort());
  await page.getByRole('button', { name: 'Join Floodlight' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-setup-upload-failed');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'auth-sign-out');
});

for (const [name, details] of [
  ['temporary', { suspendedUntil: '2027-03-28T15:30:00Z' }],
  ['permanent', { permanent: true }],
] as const) {
  test(`${name} suspension`, async ({ page }) => {
    await refuseVerification(page, 403, { code: 'suspended', ...details });
    await signIn(page, createPhoneNumber());
    await expect(page.getByText('Think it’s a mistake?')).toBeVisible();
    await captureScreen(page, `auth-suspension-${name}`);
  });
}
