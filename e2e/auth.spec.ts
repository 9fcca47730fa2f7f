import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { createApiClient } from './support/apiClient';
import { expect, openLink, test } from './support/fixtures';
import { enterCode, getWrongCode, requestCode, signIn } from './support/signIn';
import { createPhoneNumber, createUser, getSmsCode } from './support/users';

const photoPath = join(__dirname, '../src/assets/images/stadium.jpg');

async function completeSetup(page: Page, username: string) {
  await page.getByRole('textbox', { name: 'Display name' }).fill('İlker Demir');
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await page.getByRole('button', { name: 'Join Floodlight' }).click();
}

async function expectHome(page: Page) {
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
}

async function getAccount(page: Page) {
  const token = await page.evaluate(() => localStorage.getItem('keychain/token'));
  return createApiClient(token ?? undefined).get('/me');
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 1: a new user signs up and Home opens with an empty feed', async ({ page }) => {
  const phone = createPhoneNumber();

  await signIn(page, phone);
  await completeSetup(page, `fan_${phone.slice(-8)}`);

  await expectHome(page);
  await expect(page.getByRole('heading', { name: 'Quiet before kick-off' })).toBeVisible();
});

test('acceptance 2: five wrong codes lock further tries, with a resend timer', async ({ page }) => {
  const phone = createPhoneNumber();
  await requestCode(page, phone);
  const code = await getSmsCode(phone);

  const expectedMessages = [/4 tries left/, /3 tries/, /2 tries/, /1 try/, /Too many wrong tries/];
  for (const [index, expected] of expectedMessages.entries()) {
    await enterCode(page, getWrongCode(code, index + 1));
    await expect(page.getByRole('alert')).toHaveText(expected);
  }

  await expect(page.getByRole('textbox', { name: 'Six-digit code' })).not.toBeEditable();
  await expect(page.getByText(/^Send a new code in \d:\d\d$/)).toBeVisible();
  await expect(createApiClient().post('/auth/verify', { body: { phone, code } })).rejects.toThrow(
    'codeLocked',
  );
});

test('a returning user goes straight to Home', async ({ page }) => {
  const { user } = await createUser();

  await signIn(page, user.phone);

  await expectHome(page);
});

test('a Turkish number, Arabic-Indic code and capitalized username are accepted', async ({
  page,
}) => {
  const subscriberDigits = createPhoneNumber().slice(-7);
  const phone = `+90501${subscriberDigits}`;
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByRole('textbox', { name: 'Search by name or code' }).fill('turkey');
  await page.getByRole('button', { name: 'Türkiye, +90' }).click();

  await requestCode(page, `0501 ${subscriberDigits}`);
  const code = await getSmsCode(phone);
  await enterCode(
    page,
    code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]),
  );
  await completeSetup(page, `İLKER_${subscriberDigits}`);

  await expectHome(page);
  expect(await getAccount(page)).toMatchObject({ phone, username: `ilker_${subscriberDigits}` });
});

test('a restart before choosing a username resumes at profile setup', async ({ page }) => {
  await signIn(page, createPhoneNumber());
  await expect(page.getByRole('heading', { name: 'Make it yours' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Make it yours' })).toBeVisible();
});

test('profile setup stores the chosen avatar', async ({ page }) => {
  const phone = createPhoneNumber();
  await signIn(page, phone);

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles(photoPath);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await completeSetup(page, `fan_${phone.slice(-8)}`);

  await expectHome(page);
  expect((await getAccount(page)).avatarUrl).toMatch(/^\/media\//);
});

for (const [kind, phone, expected] of [
  ['temporary', '+447400100019', /You can sign in again on \d+ \w+ \d{4}/],
  ['permanent', '+447400100020', /suspended your account permanently/],
] as const) {
  test(`a ${kind} suspension is shown after the correct code`, async ({ page }) => {
    await signIn(page, phone);

    await expect(page.getByText(expected)).toBeVisible();
  });
}

test('a link that arrives while signed out opens after sign-in, above Home', async ({ page }) => {
  const { user } = await createUser();
  await openLink(page, '/rules');

  await signIn(page, user.phone);
  await expect(page.getByRole('heading', { name: 'Community rules' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expectHome(page);
});
