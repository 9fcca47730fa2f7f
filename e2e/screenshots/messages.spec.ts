import { randomUUID } from 'node:crypto';
import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, openTab, test } from '../support/fixtures';
import {
  attachPhoto,
  getMessageInput,
  getThreadRoute,
  longPress,
  postMessage,
  sendMessage,
} from '../support/messages';
import { createUser, getDemoUser } from '../support/users';

test('conversations and a thread', async ({ openApp }) => {
  const [maya, leo] = await Promise.all([getDemoUser('maya_o'), getDemoUser('leo_b')]);
  const { page } = await openApp(maya);
  await openTab(page, 'Messages');
  await expect(page.getByRole('button', { name: /^Noor Haddad/ })).toBeVisible();
  await captureScreen(page, 'messages-list');

  await page.getByRole('button', { name: /^Leo Brandt/ }).click();
  await expect(page.getByText(/^edited · /)).toBeInViewport({ ratio: 1 });
  const peer = await openApp(leo, { route: getThreadRoute(maya) });
  await expect(async () => {
    await getMessageInput(peer.page).pressSequentially('a');
    await expect(page.getByText('typing…').last()).toBeVisible({ timeout: 1000 });
  }).toPass();
  await captureScreen(page, 'messages-thread');

  await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  await captureScreen(page, 'messages-photo-viewer');
  await page.getByRole('button', { name: 'Close' }).click();

  await longPress(page.getByText(/^Perfect\. Meet/));
  await expect(page.getByRole('button', { name: 'Delete' })).toBeInViewport();
  await captureScreen(page, 'messages-message-menu');

  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByText('Editing message')).toBeVisible();
  await captureScreen(page, 'messages-editing');

  await page.getByRole('button', { name: 'Cancel editing' }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await expect(page.getByRole('button', { name: 'View profile' })).toBeInViewport();
  await captureScreen(page, 'messages-thread-menu');

  await page.reload();
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: 'New message' }).click();
  await expect(page.getByRole('heading', { name: 'Friends' })).toBeVisible();
  await captureScreen(page, 'messages-new-friends');
});

test('a first conversation', async ({ member: { page } }) => {
  await openTab(page, 'Messages');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'messages-list-empty');

  await page.getByRole('button', { name: 'New message' }).click();
  await expect(page.getByText('Who’s it for?')).toBeVisible();
  await captureScreen(page, 'messages-new');

  const searchField = page.getByRole('textbox', { name: /^Search/ });
  await searchField.fill('zzzz');
  await expect(page.getByText('Nobody found')).toBeVisible();
  await captureScreen(page, 'messages-new-no-results');

  await searchField.fill('max');
  const result = page.getByRole('button', { name: /@max_featherstonhaugh/ });
  await expect(result).toBeVisible();
  await captureScreen(page, 'messages-new-results');

  await result.click();
  await expect(page.getByText('Say hello')).toBeVisible();
  await captureScreen(page, 'messages-thread-empty');

  await attachPhoto(page);
  await getMessageInput(page).fill('What a night. '.repeat(144));
  await captureScreen(page, 'messages-composer-too-long');
});

test('unsent messages', async ({ openApp }) => {
  const [maya, leo] = await Promise.all([createUser('Maya Okafor'), createUser('Leo Brandt')]);
  const deleted = await postMessage(leo, maya, 'Wrong thread');
  await leo.api.delete('/messages/{messageId}', { path: { messageId: deleted.id } });
  await postMessage(leo, maya, 'Tickets: https://example.com/cup-tie');
  const { page, context } = await openApp(maya, { route: getThreadRoute(leo) });
  await expect(page.getByText('Message deleted')).toBeVisible();

  await page.route('**/messages', (route) =>
    route.fulfill({ status: 403, json: { code: 'recipientUnavailable' } }),
  );
  await sendMessage(page, 'Get me two');
  await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
  await captureScreen(page, 'messages-rejected');

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await page.route('**/media?*', () => undefined);
  await attachPhoto(page);
  await sendMessage(page, 'Our view');
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await captureScreen(page, 'messages-uploading');

  await page.route('**/media?*', (route) =>
    route.fulfill({ status: 400, json: { code: 'imageCorrupt' } }),
  );
  await page.reload();
  await openLink(page, getThreadRoute(leo));
  await expect(page.getByRole('button', { name: 'Retry upload' })).toBeVisible();
  await captureScreen(page, 'messages-upload-failed');

  await context.setOffline(true);
  await sendMessage(page, 'I’ll bring the flag');
  await expect(page.getByText('Sends when you’re online')).toBeInViewport();
  await captureScreen(page, 'messages-offline');
});

test('loading and failure', async ({ member: { page } }) => {
  await page.route('**/conversations', () => undefined);
  await openTab(page, 'Messages');
  await captureScreen(page, 'messages-list-loading');

  await page.route('**/conversations', (route) => route.abort());
  await page.reload();
  await openTab(page, 'Messages');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'messages-list-error');

  await openLink(page, `/messages/${randomUUID()}`);
  await expect(page.getByText('Conversation unavailable')).toBeVisible();
  await captureScreen(page, 'messages-thread-unavailable');

  await page.route('**/messages?*', () => undefined);
  await openLink(page, getThreadRoute(await createUser('Leo Brandt')));
  await expect(getMessageInput(page)).toBeVisible();
  await captureScreen(page, 'messages-thread-loading');
});

test('right-to-left text and emoji', async ({ openApp }) => {
  const [maya, noor] = await Promise.all([createUser('Maya Okafor'), createUser('نور حداد')]);
  await postMessage(noor, maya, 'عندي تذكرتان لمباراة السبت. هل تأتين معنا إلى الملعب؟');
  await postMessage(maya, noor, '⚽🔥🙌');
  await postMessage(maya, noor, 'G'.padEnd(90, 'O') + 'AL');
  await postMessage(noor, maya, 'نلتقي عند Gate 4 الساعة 11:30!');
  const { page } = await openApp(maya);
  await openTab(page, 'Messages');
  await expect(page.getByText(/Gate 4/)).toBeVisible();
  await captureScreen(page, 'messages-list-right-to-left');

  await page.getByText(/Gate 4/).click();
  await expect(page.getByText('⚽🔥🙌')).toBeVisible();
  await captureScreen(page, 'messages-thread-right-to-left');
});

test('query states of messages-peer', ({ member }) =>
  captureQueryStates(member, 'messages-peer', /^\/conversations\/[\da-f-]{36}$/, () =>
    openLink(member.page, `/messages/${randomUUID()}`),
  ));
