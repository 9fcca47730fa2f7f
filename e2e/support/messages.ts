import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { ApiUser } from './users';

const photoPath = join(__dirname, '../../src/assets/images/stadium.jpg');
const longPressDurationMs = 900;

export const getThreadRoute = (peer: ApiUser) => `/messages/${peer.user.id}`;

export const getMessageInput = (page: Page) => page.getByRole('textbox', { name: 'Message' });

/** Sends a message through the API. */
export function postMessage(sender: ApiUser, recipient: ApiUser, text: string) {
  return sender.api.post('/conversations/{userId}/messages', {
    path: { userId: recipient.user.id },
    body: { id: randomUUID(), text },
  });
}

/** Sends a message from the open thread. */
export async function sendMessage(page: Page, text: string): Promise<void> {
  await getMessageInput(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function attachPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach photos' }).click();
  await (await fileChooser).setFiles(photoPath);
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
}

export function longPress(locator: Locator): Promise<void> {
  return locator.click({ delay: longPressDurationMs });
}
