import { addMinutes } from 'date-fns/addMinutes';
import { getMicrophoneRequestCount, isCapturing } from './support/audioProbe';
import { getButton } from './support/buttons';
import { expect, openLink, openTab } from './support/fixtures';
import { createRoom, createUniqueTitle, runHostTool, speakerOptions, test } from './support/rooms';
import { createUser } from './support/users';

test('acceptance 7: a listener raises a hand, is promoted and is asked for the microphone', async ({
  createMember,
}) => {
  const title = createUniqueTitle('Half-time');
  const { page: hostPage } = await createMember('Maya Okafor', speakerOptions);
  await openTab(hostPage, 'Rooms');
  await getButton(hostPage, 'Create room').click();
  await hostPage.getByRole('textbox', { name: 'Title' }).fill(title);
  await hostPage.getByRole('radio', { name: 'Away days' }).click();
  await getButton(hostPage, 'Go live').click();
  await expect(getButton(hostPage, 'Maya Okafor, Host, muted')).toBeVisible();

  const { page } = await createMember('Leo Brandt', speakerOptions);
  await openTab(page, 'Rooms');
  await page.getByRole('radio', { name: 'Away days' }).click();
  await getButton(page, `Join ${title}`).click();
  await getButton(page, 'Raise hand').click();
  await getButton(hostPage, /^1 hand raised/).click();
  expect(await getMicrophoneRequestCount(page)).toBe(0);
  await getButton(hostPage, 'Accept Leo Brandt').click();

  await expect(getButton(page, 'Leo Brandt, Speaker, muted')).toBeVisible();
  await expect(hostPage.getByText('Speakers · 2 of 10')).toBeVisible();
  await expect.poll(() => getMicrophoneRequestCount(page)).toBe(1);
  await expect.poll(() => isCapturing(page)).toBe(false);
});

test('acceptance 8: a removed participant leaves the room and cannot rejoin', async ({
  liveRoom: { room, host, listener },
}) => {
  const removalHeading = listener.page.getByRole('heading', { name: /You were removed/ });
  await runHostTool(host.page, 'Leo Brandt', 'Remove from room');
  await getButton(host.page, 'Remove').click();

  await expect(removalHeading).toBeVisible();
  await expect(host.page.getByText('Listeners · 0')).toBeVisible();

  await getButton(listener.page, 'Browse live rooms').click();
  await expect(removalHeading).toBeHidden();
  const refusal = listener.page.waitForResponse(
    (response) => response.url().endsWith('/me') && response.request().method() === 'PUT',
  );
  await openLink(listener.page, `/rooms/${room.id}`);
  expect(await (await refusal).json()).toMatchObject({ code: 'removedFromRoom' });
  await expect(removalHeading).toBeVisible();
});

test('acceptance 9: a reminder notifies at the start, and the tap opens the room', async ({
  createMember,
  openApp,
}) => {
  const hostUser = await createUser('Maya Okafor');
  const scheduledAt = addMinutes(Date.now(), 12).toISOString();
  const { title } = await createRoom(hostUser, { scheduledAt });
  const host = await openApp(hostUser, speakerOptions);
  const { page } = await createMember('Leo Brandt', { permissions: ['notifications'] });
  for (const memberPage of [host.page, page]) {
    await openTab(memberPage, 'Rooms');
    await memberPage.getByRole('tab', { name: 'Scheduled' }).click();
  }

  await getButton(page, `Remind me about ${title}`).click();
  await expect(page.getByText('We’ll tell you when it starts')).toBeVisible();
  await getButton(host.page, `Start ${title}`).click();
  await getButton(page, new RegExp(`^System notification: .*${title}`)).click();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(getButton(host.page, 'Leo Brandt, Listener')).toBeVisible();
});

test('a start time after a clock change is sent in UTC', async ({ createMember }) => {
  const { page } = await createMember('Maya Okafor', {
    timezoneId: 'Europe/London',
    // The app takes the current time from the socket, so the socket stays unanswered.
    async beforeLoad(newPage) {
      await newPage.routeWebSocket(/realtime/, () => undefined);
      await newPage.clock.install({ time: '2027-03-27T12:00:00Z' });
    },
  });
  await openTab(page, 'Rooms');
  await getButton(page, 'Create room').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Derby preview');
  await page.getByRole('radio', { name: 'Match day' }).click();
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await getButton(page, /^Date and time: /).click();
  await page.getByLabel('Date and time', { exact: true }).fill('2027-03-28T16:30');

  const request = page.waitForRequest((candidate) => candidate.method() === 'POST');
  await getButton(page, 'Schedule room').click();
  expect((await request).postDataJSON().scheduledAt).toBe('2027-03-28T15:30:00.000Z');
});

test('a chat message reaches the room, and the host deletes it', async ({
  liveRoom: { host, listener },
}) => {
  await getButton(listener.page, 'Room chat').click();
  await listener.page.getByRole('textbox', { name: 'Message the room' }).fill('Never a penalty');
  await getButton(listener.page, 'Send').click();

  await getButton(host.page, 'Room chat, 1 new').click();
  await expect(host.page.getByText('Never a penalty')).toBeVisible();
  await getButton(host.page, 'Options for the message from Leo Brandt').click();
  await getButton(host.page, 'Delete message').click();

  await expect(listener.page.getByText('No messages yet')).toBeVisible();
});

test('a timed call-in runs out', async ({ liveRoom: { host, listener } }) => {
  test.slow();
  await getButton(host.page, 'More options').click();
  await getButton(host.page, 'Timed call-ins').click();
  await host.page.getByRole('radio', { name: '60 seconds' }).click();
  await expect(listener.page.getByText('Call-ins · 60 s each')).toBeVisible();

  await getButton(listener.page, 'Raise hand').click();
  await listener.page.getByRole('textbox', { name: /^Subject/ }).fill('The back three');
  await getButton(listener.page, 'Join the queue').click();
  await expect(host.page.getByText('Next: The back three')).toBeVisible();
  await getButton(host.page, 'Next caller').click();
  await getButton(listener.page, 'Unmute').click();
  await expect(host.page.getByText(/^0:\d\d left$/)).toBeVisible();
  await expect.poll(() => isCapturing(listener.page)).toBe(true);

  await expect(getButton(listener.page, 'Raise hand')).toBeVisible({ timeout: 90_000 });
  expect(await isCapturing(listener.page)).toBe(false);
  await expect(getButton(host.page, 'Leo Brandt, Listener')).toBeVisible();
});
