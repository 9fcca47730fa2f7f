import { addHours } from 'date-fns/addHours';
import { randomUUID } from 'node:crypto';
import { getButton } from '../support/buttons';
import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, openTab } from '../support/fixtures';
import { createTopic } from '../support/forum';
import { longestName, longestRoomTitle } from '../support/longestTexts';
import { createRoom, speakerOptions, test } from '../support/rooms';
import { createUser, getDemoUser } from '../support/users';

const roomListPattern = /\/rooms\?/;

test('room lists', async ({ openApp, expectedErrors }) => {
  const { page, context } = await openApp(await getDemoUser('maya_o'));
  await openTab(page, 'Rooms');
  await expect(getButton(page, /^Join /).first()).toBeVisible();
  await captureScreen(page, 'rooms-live');
  await page.getByRole('tab', { name: 'Scheduled' }).click();
  await expect(getButton(page, /^Remind/).first()).toBeVisible();
  await captureScreen(page, 'rooms-scheduled');

  await page.route(roomListPattern, (route) => route.fulfill({ json: { items: [] } }));
  await page.getByRole('radio', { name: 'Match day' }).click();
  await expect(page.getByText('Nothing lined up')).toBeVisible();
  await captureScreen(page, 'rooms-scheduled-empty');
  await page.getByRole('tab', { name: 'Live' }).click();
  await expect(page.getByText('Nobody is on air')).toBeVisible();
  await captureScreen(page, 'rooms-live-empty');

  expectedErrors.push(/status of 500/);
  await page.route(roomListPattern, (route) => route.fulfill({ status: 500 }));
  await page.getByRole('radio', { name: 'Transfers' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'rooms-error');

  await page.route(roomListPattern, () => undefined);
  await page.getByRole('radio', { name: 'Tactics' }).click();
  await captureScreen(page, 'rooms-loading');
  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'rooms-offline');
});

test('creating and scheduling', async ({ createMember }) => {
  const host = await createMember(longestName);
  const { page } = host;
  await openTab(page, 'Rooms');
  await getButton(page, 'Create room').click();
  await captureScreen(page, 'room-create');
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await getButton(page, 'Schedule room').click();
  await expect(page.getByText('Choose a category.')).toBeVisible();
  await captureScreen(page, 'room-create-invalid');

  const scheduledAt = addHours(Date.now(), 26).toISOString();
  const room = await createRoom(host, { title: longestRoomTitle, scheduledAt });
  await openLink(page, `/rooms/${room.id}`);
  await expect(page.getByText('Not on air yet')).toBeVisible();
  await captureScreen(page, 'room-scheduled-host');
  await getButton(page, /^Delete Deadline/).click();
  await captureScreen(page, 'room-delete');
  await getButton(page, 'Delete room').click();
  await expect(page.getByText('Room deleted')).toBeVisible();
});

test('a room inside a topic', async ({ openApp, createMember }) => {
  const hostUser = await createUser('Maya Okafor');
  const { id: topicId, title } = await createTopic(hostUser, {
    title: 'Harbour v Northgate: live',
  });
  await createRoom(hostUser, {
    topicId,
    scheduledAt: addHours(Date.now(), 3).toISOString(),
    title,
  });
  const { page } = await createMember('Leo Brandt', { route: `/topics/${topicId}` });
  await expect(getButton(page, /^Remind me/)).toBeVisible();
  await captureScreen(page, 'room-topic-scheduled');

  const room = await createRoom(hostUser, { topicId, title });
  const options = { ...speakerOptions, route: `/rooms/${room.id}` };
  const host = await openApp(hostUser, { ...options, reducedMotion: 'no-preference' });
  await getButton(page, /^Listen to/).click();
  await expect(getButton(page, /^Return to the room/)).toBeVisible();
  await captureScreen(page, 'room-topic-live');

  await expect(getButton(host.page, 'Leo Brandt, Listener')).toBeVisible();
  await getButton(host.page, 'React with fire').evaluate((button: HTMLElement) =>
    setInterval(() => button.click(), 500),
  );
  await captureScreen(host.page, 'room-reactions');
  await hostUser.api.post('/rooms/{roomId}/end', { path: { roomId: room.id } });
});

test('a room that another user scheduled', async ({ createMember }) => {
  const room = await createRoom(await createUser('نور حداد'), {
    title: 'ليلة الديربي: من سيبدأ؟ ⚽🔥',
    scheduledAt: addHours(Date.now(), 1).toISOString(),
  });
  const { page } = await createMember('Leo Brandt', { route: `/rooms/${room.id}` });
  await expect(getButton(page, /^Remind me/)).toBeVisible();
  await captureScreen(page, 'room-scheduled');

  await getButton(page, 'Back').click();
  await openTab(page, 'Rooms');
  await page.getByRole('tab', { name: 'Scheduled' }).click();
  await expect(page.getByText(room.title)).toBeVisible();
  await captureScreen(page, 'rooms-right-to-left');
});

test('query states of room', ({ member }) =>
  captureQueryStates(member, 'room', /^\/rooms\//, () =>
    openLink(member.page, `/rooms/${randomUUID()}`),
  ));
