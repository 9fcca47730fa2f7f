import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/shared/api/schema';
import { installAudioProbe } from './audioProbe';
import { getButton } from './buttons';
import { test as base, type Member } from './fixtures';
import { createUser, type ApiUser } from './users';

export const speakerOptions = { permissions: ['microphone'], beforeLoad: installAudioProbe };

/** Tests share the room list, so a test that looks for its room needs a title of its own. */
export function createUniqueTitle(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

export async function createRoom(host: ApiUser, fields: Partial<Schema<'CreateRoomRequest'>> = {}) {
  const { items: categories } = await host.api.get('/categories');
  const title = createUniqueTitle('Half-time');
  const body = { id: randomUUID(), title, categoryId: categories[0].id, ...fields };
  return host.api.post('/rooms', { body });
}

export async function runHostTool(page: Page, displayName: string, tool: string): Promise<void> {
  await getButton(page, new RegExp(`^${displayName}, `)).click();
  await getButton(page, tool).click();
}

export async function unmute(page: Page): Promise<void> {
  await getButton(page, 'Unmute').click();
  await expect(getButton(page, 'Mic on. Mute')).toBeVisible();
}

interface LiveRoom {
  room: Schema<'Room'>;
  /** Maya Okafor. */
  host: Member;
  /** Leo Brandt. */
  listener: Member;
}

export const test = base.extend<{ liveRoom: LiveRoom }>({
  liveRoom: async ({ openApp, createMember }, use) => {
    const hostUser = await createUser('Maya Okafor');
    const room = await createRoom(hostUser);
    const options = { ...speakerOptions, route: `/rooms/${room.id}` };
    const [host, listener] = await Promise.all([
      openApp(hostUser, options),
      createMember('Leo Brandt', options),
    ]);
    await expect(getButton(host.page, 'Leo Brandt, Listener')).toBeVisible();
    await expect(getButton(listener.page, 'Maya Okafor, Host, muted')).toBeVisible();
    await use({ room, host, listener });
    await host.api.post('/rooms/{roomId}/end', { path: { roomId: room.id } });
  },
});
