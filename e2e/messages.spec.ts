import { expect, openTab, test } from './support/fixtures';
import {
  attachPhoto,
  getMessageInput,
  getThreadRoute,
  longPress,
  postMessage,
  sendMessage,
} from './support/messages';
import { restartOffline } from './support/restartOffline';
import { createUser } from './support/users';

test('acceptance 10: an edited message shows its new text and "edited" on both sides', async ({
  openApp,
}) => {
  const [maya, leo] = await Promise.all([createUser('Maya Okafor'), createUser('Leo Brandt')]);
  const sender = await openApp(maya, { route: getThreadRoute(leo) });
  const recipient = await openApp(leo, { route: getThreadRoute(maya) });
  await sendMessage(sender.page, 'Meet at 11');
  await expect(recipient.page.getByText('Meet at 11')).toBeVisible();
  await expect(sender.page.getByRole('img', { name: 'Read' })).toBeVisible();

  await longPress(sender.page.getByText('Meet at 11'));
  await sender.page.getByRole('button', { name: 'Edit' }).click();
  await getMessageInput(sender.page).fill('Meet at noon');
  await sender.page.getByRole('button', { name: 'Save' }).click();

  for (const { page } of [recipient, sender]) {
    await expect(page.getByText(/^edited · /)).toBeVisible();
    await expect(page.getByText('Meet at noon')).toBeVisible();
    await expect(page.getByText('Meet at 11')).toBeHidden();
  }
});

test('a member finds another by name, who sees them type and send', async ({ createMember }) => {
  const sender = await createMember('Maya Okafor');
  const recipient = await createMember('Leo Brandt');
  await openTab(recipient.page, 'Messages');
  await openTab(sender.page, 'Messages');
  await sender.page.getByRole('button', { name: 'Start a conversation' }).click();
  await sender.page.getByRole('textbox', { name: /^Search/ }).fill(recipient.user.username);
  await sender.page.getByRole('button', { name: /^Leo Brandt/ }).click();

  await sendMessage(sender.page, 'Got two spare seats');

  await expect(recipient.page.getByRole('tab', { name: 'Messages, 1 new' })).toBeVisible();
  await recipient.page.getByRole('button', { name: /^Maya Okafor, 1 unread/ }).click();
  await getMessageInput(recipient.page).fill('Count me in');
  await expect(sender.page.getByRole('button', { name: 'Leo Brandt, typing…' })).toBeVisible();
});

test('messages queued offline survive a restart and arrive once each, in order', async ({
  openApp,
}) => {
  const [maya, leo] = await Promise.all([createUser('Maya Okafor'), createUser('Leo Brandt')]);
  await postMessage(leo, maya, 'Are you on the coach?');
  const sender = await openApp(maya);
  const { page, context } = sender;
  const openThread = async () => {
    await openTab(page, 'Messages');
    await page.getByRole('button', { name: /^Leo Brandt/ }).click();
    await expect(page.getByText('Are you on the coach?').last()).toBeVisible();
  };
  await openThread();
  await expect(page.getByText('Today')).toBeVisible();

  await context.setOffline(true);
  await sendMessage(page, '1');
  await attachPhoto(page);
  await sendMessage(page, '');
  await sendMessage(page, '3');
  await restartOffline(sender);
  await openThread();
  await expect(page.getByText("You're offline. Showing saved messages.")).toBeVisible();
  await expect(page.getByText('Sends when you’re online')).toHaveCount(3);
  await context.setOffline(false);
  await sendMessage(page, '4');

  await expect
    .poll(async () => {
      const path = { userId: maya.user.id };
      const { items } = await leo.api.get('/conversations/{userId}/messages', { path });
      return items.reverse().map((message) => (message.image ? 'image' : message.text));
    })
    .toEqual(['Are you on the coach?', '1', 'image', '3', '4']);
});

test('a message deleted while the app is closed leaves the device at its next start', async ({
  openApp,
}) => {
  const [maya, leo] = await Promise.all([createUser('Maya Okafor'), createUser('Leo Brandt')]);
  const message = await postMessage(maya, leo, 'The door code is 4821');
  const { page } = await openApp(leo, { route: getThreadRoute(maya) });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(message.text);
  await expect.poll(readStorage).toContain('userStream/lastEventId');
  await page.goto('about:blank');
  await maya.api.delete('/messages/{messageId}', { path: { messageId: message.id } });

  await page.goto('/');

  await expect.poll(readStorage).not.toContain(message.text);
});

test('a message whose responses are lost arrives once after Retry', async ({ openApp }) => {
  const [maya, leo] = await Promise.all([createUser(), createUser()]);
  // With no socket, no event confirms the message in place of its response.
  const { page } = await openApp(maya, {
    route: getThreadRoute(leo),
    beforeLoad: (newPage) => newPage.routeWebSocket('**/realtime', (socket) => socket.close()),
  });
  let isResponseLost = true;
  await page.route('**/messages', async (route) => {
    const shouldAbort = isResponseLost;
    const response = await route.fetch();
    await (shouldAbort ? route.abort() : route.fulfill({ response }));
  });

  await sendMessage(page, 'Hello');
  await page.getByRole('button', { name: 'Retry' }).click();
  isResponseLost = false;

  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(await leo.api.get('/conversations/unread-count')).toEqual({ count: 1 });
  expect((await leo.api.get('/notifications')).items).toMatchObject([{ count: 1 }]);
});

test('a long thread opens at its latest message and loads older pages on scroll', async ({
  openApp,
}) => {
  const [maya, leo] = await Promise.all([createUser(), createUser()]);
  for (let number = 1; number <= 90; number++) {
    await postMessage(leo, maya, `Message ${number}`);
  }
  const { page } = await openApp(maya, { route: getThreadRoute(leo) });
  await expect(page.getByText('Message 90')).toBeInViewport();

  await page.getByText('Message 90').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 45_000 });
  await page.getByRole('button', { name: 'Jump to latest message' }).click();

  await expect(page.getByText('Message 90')).toBeInViewport();
});

test('blocking from a thread hides the conversation and refuses replies', async ({ openApp }) => {
  const [maya, leo] = await Promise.all([createUser('Maya Okafor'), createUser('Leo Brandt')]);
  await postMessage(leo, maya, 'Your keeper is rubbish');
  const blocked = await openApp(leo, { route: getThreadRoute(maya) });
  await expect(blocked.page.getByText('Your keeper is rubbish')).toBeVisible();
  await getMessageInput(blocked.page).fill('Hello?');
  const { page } = await openApp(maya);
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: /^Leo Brandt/ }).click();

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await page
    .getByRole('dialog', { name: /^Block/ })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(page.getByText('No messages yet')).toBeVisible();
  await blocked.page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(blocked.page.getByText('Not sent. You can’t message this member.')).toBeVisible();
});

test('the latest message stays in view when the thread loses height to a keyboard', async ({
  openApp,
}) => {
  const [maya, leo] = await Promise.all([createUser('Maya Okafor'), createUser('Leo Brandt')]);
  for (let index = 1; index <= 10; index++) {
    await postMessage(leo, maya, `Chance ${index}`);
  }
  const { page } = await openApp(maya, { route: getThreadRoute(leo) });
  await expect(page.getByText('Chance 10')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(page.getByText('Chance 10')).toBeInViewport({ ratio: 1 });
});
