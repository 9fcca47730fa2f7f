import { expect, openTab, test } from './support/fixtures';
import { getMessageInput, postMessage } from './support/messages';
import { createUser } from './support/users';

test('a tap on an alert opens the thread, and Back returns to the previous screen', async ({
  createMember,
}) => {
  const leo = await createUser('Leo Brandt');
  const maya = await createMember('Maya Okafor', { permissions: ['notifications'] });
  const { page } = maya;
  await openTab(page, 'Messages');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await openTab(page, 'Forum');

  // An alert needs the socket, which may still be connecting when the first message is sent.
  await expect(async () => {
    await postMessage(leo, maya, 'Got two spare seats');
    await page.getByRole('button', { name: /^System notification: Leo/ }).click({ timeout: 5000 });
  }).toPass();
  await expect(getMessageInput(page)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Forum', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a tap in the list opens the target, and Back returns to the list', async ({ member }) => {
  const { page } = member;
  const leo = await createUser('Leo Brandt');
  await postMessage(leo, member, 'Got two spare seats');
  await postMessage(leo, member, 'In?');
  await page.getByRole('button', { name: 'Notifications, 1 new' }).click();

  await page.getByRole('button', { name: /^Leo Brandt, In\?.*2 unread$/ }).click();
  await expect(page.getByText('Got two spare seats')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^Leo Brandt, In\?, [^,]+$/ })).toBeVisible();
});

test('Mark all as read clears the count on the bell', async ({ member }) => {
  const { page } = member;
  await postMessage(await createUser(), member, 'Hello');
  await postMessage(await createUser(), member, 'Hello');
  await page.getByRole('button', { name: 'Notifications, 2 new' }).click();

  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
