import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { serverUrl } from '../support/addresses';
import { getButton } from '../support/buttons';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, openTab } from '../support/fixtures';
import { longestName, longestRoomTitle } from '../support/longestTexts';
import { createRoom, runHostTool, speakerOptions, test, unmute } from '../support/rooms';
import { createUser, type ApiUser } from '../support/users';

const speakerNames = ['Ines Duarte', 'Sam Reyes', longestName, 'نور حداد'];
const listenerNames = ['Kofi Mensah', 'Ana Petrova', 'Eva Lind', 'Raj Nair', 'Bo ⚽', 'Uma Rao'];

/** Joins users who have no app. Their sockets are open in `page`, which keeps them in the room. */
async function addParticipants(page: Page, roomId: string, names: string[]): Promise<ApiUser[]> {
  const users: ApiUser[] = [];
  for (const name of names) {
    const user = await createUser(name);
    await user.api.put('/rooms/{roomId}/me', { path: { roomId } });
    users.push(user);
  }
  await page.evaluate(
    ({ url, tokens, channel }) => {
      for (const token of tokens) {
        const socket = new WebSocket(url);
        const send = (message: object) => socket.send(JSON.stringify(message));
        socket.onopen = () => {
          send({ type: 'authenticate', token });
          send({ type: 'subscribe', channel });
          setInterval(() => send({ type: 'ping' }), 20_000);
        };
      }
    },
    {
      url: `${serverUrl.replace('http', 'ws')}/realtime`,
      tokens: users.map(({ token }) => token),
      channel: { kind: 'room', id: roomId },
    },
  );
  return users;
}

async function closeSheet(page: Page): Promise<void> {
  await page.mouse.click(195, 30);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a busy room', async ({ openApp, createMember }) => {
  const hostUser = await createUser('Maya Okafor');
  const { id: roomId } = await createRoom(hostUser, { title: 'Half-time: what changes?' });
  const path = { roomId };
  const options = { ...speakerOptions, route: `/rooms/${roomId}` };
  const { page } = await openApp(hostUser, options);
  await expect(page.getByText(/^No listeners yet/)).toBeVisible();
  await captureScreen(page, 'room-host-alone');
  await getButton(page, 'Room chat').click();
  await captureScreen(page, 'room-chat-empty');
  await closeSheet(page);

  for (const [index, { api, user }] of (
    await addParticipants(page, roomId, speakerNames)
  ).entries()) {
    await api.put('/rooms/{roomId}/me/hand', { path, body: {} });
    await hostUser.api.put('/rooms/{roomId}/participants/{userId}/role', {
      path: { roomId, userId: user.id },
      body: { role: index === 0 ? 'cohost' : 'speaker' },
    });
    if (index % 2 === 0) {
      await api.put('/rooms/{roomId}/me/microphone', { path });
    }
  }
  const listeners = await addParticipants(page, roomId, listenerNames);
  const subjects = ['That was never a penalty', '', longestRoomTitle];
  const chatTexts = ['Two up top, surely', 'الجهة اليسرى مفتوحة تماماً 😱', longestRoomTitle];
  for (const [index, subject] of subjects.entries()) {
    const { api } = listeners[index];
    await api.put('/rooms/{roomId}/me/hand', { path, body: { subject } });
    await api.post('/rooms/{roomId}/chat', {
      path,
      body: { id: randomUUID(), text: chatTexts[index] },
    });
  }

  const { page: guestPage, context } = await createMember('Leo Brandt', options);
  await unmute(page);
  await expect(getButton(page, 'Maya Okafor, Host, speaking')).toBeVisible();
  await captureScreen(page, 'room-host');
  for (const [button, name] of [
    [/^3 hands raised/, 'room-hands'],
    [/^Room chat/, 'room-chat'],
    ['People', 'room-people'],
    [/^Sam Reyes, /, 'room-participant-menu'],
    ['More options', 'room-menu'],
    ['Leave room', 'room-host-leave'],
  ] as const) {
    await getButton(page, button).click();
    await captureScreen(page, name);
    await closeSheet(page);
  }

  await captureScreen(guestPage, 'room-listener');
  await runHostTool(page, 'Leo Brandt', 'Invite to speak');
  await expect(guestPage.getByText('You’re invited to speak')).toBeVisible();
  await captureScreen(guestPage, 'room-invitation');
  await getButton(guestPage, 'Decline').click();

  await getButton(page, 'More options').click();
  await getButton(page, 'Timed call-ins').click();
  await captureScreen(page, 'room-call-in-settings');
  await page.getByRole('radio', { name: '120 seconds' }).click();
  await getButton(page, 'Next caller').click();
  await expect(page.getByText('Kofi is on air')).toBeVisible();
  await captureScreen(page, 'room-call-in');
  await getButton(guestPage, 'Raise hand').click();
  await captureScreen(guestPage, 'room-hand-subject');
  await getButton(guestPage, 'Join the queue').click();
  await expect(guestPage.getByText('You’re number 3')).toBeVisible();
  await captureScreen(guestPage, 'room-hand-raised');

  await getButton(guestPage, 'Minimize room').click();
  await openTab(guestPage, 'Rooms');
  await captureScreen(guestPage, 'room-minimized');
  await getButton(guestPage, /^Return to the room/).click();
  await getButton(guestPage, /^Room chat/).click();
  await context.setOffline(true);
  await guestPage.getByRole('textbox', { name: 'Message the room' }).fill('Signal is awful here');
  await getButton(guestPage, 'Send').click();
  await expect(getButton(guestPage, 'Retry')).toBeVisible();
  await captureScreen(guestPage, 'room-chat-failed');
  await hostUser.api.post('/rooms/{roomId}/end', { path });
});

test('interruptions and departures', async ({ liveRoom: { room, host, listener } }) => {
  const { page, context } = listener;
  await context.setOffline(true);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await captureScreen(page, 'room-reconnecting');
  await context.setOffline(false);

  await context.clearPermissions();
  await runHostTool(host.page, 'Leo Brandt', 'Invite to speak');
  await getButton(page, 'Accept').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'room-microphone-denied');
  await getButton(page, 'Not now').click();

  await host.api.delete('/rooms/{roomId}/me', { path: { roomId: room.id } });
  await expect(page.getByText(/^The hosts have left/)).toBeVisible();
  await captureScreen(page, 'room-host-away');

  const json = { code: 'roomFull', message: 'the room has 500 participants' };
  await host.page.route('**/rooms/*/me', (route) => route.fulfill({ status: 409, json }));
  await getButton(host.page, 'Join room').click();
  await expect(host.page.getByText('This room is full')).toBeVisible();
  await captureScreen(host.page, 'room-full');
  await host.page.unrouteAll();
  await getButton(host.page, 'Try again').click();

  await runHostTool(host.page, 'Leo Brandt', 'Remove from room');
  await getButton(host.page, 'Remove').click();
  await expect(page.getByRole('heading', { name: /^You were removed/ })).toBeVisible();
  await captureScreen(page, 'room-removed');
  await host.api.post('/rooms/{roomId}/end', { path: { roomId: room.id } });
  await expect(host.page.getByText('The room has ended')).toBeVisible();
  await captureScreen(host.page, 'room-ended');

  await openLink(page, `/rooms/${randomUUID()}`);
  await expect(page.getByText('This room isn’t available')).toBeVisible();
  await captureScreen(page, 'room-unavailable');
});
