import { expect, test } from './support/fixtures';
import { createPost } from './support/social';

test('a friend request is sent from a search, accepted from its notification, and fills the feed', async ({
  createMember,
}) => {
  const requester = await createMember('Maya Okafor');
  const recipient = await createMember('Leo Brandt');
  await createPost(recipient, 'Away end was bouncing');

  await requester.page.getByRole('button', { name: 'Find friends' }).click();
  await requester.page.getByRole('textbox', { name: /^Search/ }).fill(recipient.user.username);
  await expect(requester.page.getByText(`@${recipient.user.username}`)).toBeVisible();
  await requester.page.getByRole('button', { name: 'Add friend, Leo Brandt' }).click();
  await expect(requester.page.getByRole('button', { name: 'Requested, Leo Brandt' })).toBeVisible();

  await recipient.page.getByRole('button', { name: /^Notifications/ }).click();
  await recipient.page.getByRole('button', { name: /sent you a friend request/ }).click();
  await recipient.page.getByRole('button', { name: 'Accept, Maya Okafor' }).click();

  await expect(recipient.page.getByText('No requests waiting')).toBeVisible();
  await expect(requester.page.getByRole('button', { name: 'Friends, Leo Brandt' })).toBeVisible();
  await requester.page.getByRole('button', { name: 'Back' }).click();
  await expect(requester.page.getByText('Away end was bouncing')).toBeVisible();
});
