import { expect, type Page } from '@playwright/test';
import { getSmsCode } from './users';

/** Submits `input` on the sign-in screen and waits for the code screen. */
export async function requestCode(page: Page, input: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(input);
  await page.getByRole('button', { name: 'Send my code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

/** Signs in from the sign-in screen with the code that the server sent to `phone`. */
export async function signIn(page: Page, phone: string): Promise<void> {
  await requestCode(page, phone);
  await enterCode(page, await getSmsCode(phone));
}

/** Returns a code that differs from `code`, and from the result for any other `offset`. */
export function getWrongCode(code: string, offset: number): string {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}
