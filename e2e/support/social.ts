import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sendRequest } from './apiClient';
import type { ApiUser } from './users';

const photoDirectory = join(__dirname, '../../server/dev/demo/photos');

/** Presses the button that opens the picker, and picks the named demo photos. */
export async function pickPhotos(page: Page, buttonName: string, fileNames: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles(fileNames.map((name) => join(photoDirectory, name)));
}

export async function uploadPhoto({ token }: ApiUser, fileName: string): Promise<string> {
  const body = new FormData();
  body.append('file', new Blob([await readFile(join(photoDirectory, fileName))]), fileName);
  return (await sendRequest<{ id: string }>('post', '/media', { token, body })).id;
}

export function sendFriendRequest(requester: ApiUser, recipient: ApiUser) {
  return requester.api.put('/friend-requests/{userId}', { path: { userId: recipient.user.id } });
}

export async function makeFriends(first: ApiUser, second: ApiUser): Promise<void> {
  await sendFriendRequest(first, second);
  await sendFriendRequest(second, first);
}

export async function createPost(author: ApiUser, caption: string, fileName = 'crowd.jpg') {
  const imageIds = [await uploadPhoto(author, fileName)];
  return author.api.post('/posts', { body: { id: randomUUID(), caption, imageIds } });
}
