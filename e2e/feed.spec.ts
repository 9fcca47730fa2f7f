import { expect, test } from './support/fixtures';
import { createReply, createTopic } from './support/forum';
import { restartOffline } from './support/restartOffline';
import { createPost, makeFriends, pickPhotos } from './support/social';
import { createUser } from './support/users';

test('acceptance 6: a friend’s reply shows in the feed and opens the topic', async ({
  openApp,
}) => {
  const [opener, replier, reader] = await Promise.all(
    ['Sam Reyes', 'Leo Brandt', 'Maya Okafor'].map((name) => createUser(name)),
  );
  await makeFriends(replier, reader);
  const title = 'Is the back three here to stay?';
  const topic = await createTopic(opener, { title, body: 'Discuss.' });
  await createReply(replier, topic.id, 'Only with both wing-backs fit.');
  const { page } = await openApp(reader);

  await page.getByRole('button', { name: `Leo Brandt replied in ${title}` }).click();

  await expect(page.getByText('Discuss.')).toBeVisible();
  await expect(page.getByText('Only with both wing-backs fit.').last()).toBeInViewport();
});

test('a photo post is liked and commented on by a friend, then deleted', async ({
  createMember,
  openApp,
}) => {
  const author = await createMember('Leo Brandt');
  const friendUser = await createUser('Maya Okafor');
  await makeFriends(author, friendUser);

  await author.page.getByRole('button', { name: 'New post' }).click();
  await pickPhotos(author.page, 'Add photos', ['crowd.jpg', 'corner.jpg']);
  await author.page.getByRole('button', { name: 'Remove photo 2' }).waitFor();
  await author.page.getByRole('textbox', { name: 'Caption' }).fill('Away end was bouncing');
  await author.page.getByRole('button', { name: 'Post', exact: true }).click();
  await author.page.getByRole('button', { name: '0 comments' }).click();

  const friend = await openApp(friendUser);
  await friend.page.getByRole('button', { name: 'Like, 0 likes' }).click();
  await friend.page.getByRole('button', { name: 'Photo 2 of 2' }).click();
  await friend.page.getByRole('textbox', { name: 'Add a comment' }).fill('What a day');
  await friend.page.getByRole('button', { name: 'Send' }).click();

  await expect(author.page.getByText('What a day', { exact: true }).first()).toBeVisible();
  await expect(author.page.getByRole('button', { name: 'Like, 1 like' })).toBeVisible();

  await author.page.getByRole('button', { name: 'Post options' }).click();
  await author.page.getByRole('button', { name: 'Delete post' }).click();
  await author.page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(author.page.getByText('Quiet before kick-off')).toBeVisible();
  expect((await friend.api.get('/feed')).items).toEqual([]);
});

test('the feed is readable after an offline restart, and sends its writes on reconnect', async ({
  openApp,
}) => {
  const [author, readerUser] = [await createUser('Leo Brandt'), await createUser('Maya Okafor')];
  await makeFriends(author, readerUser);
  const post = await createPost(author, 'No voice left');
  const reader = await openApp(readerUser);
  const { page } = reader;
  await expect(page.getByText('No voice left')).toBeVisible();

  await restartOffline(reader);
  await page.getByRole('button', { name: 'Like, 0 likes' }).click();
  await page.getByRole('button', { name: 'No voice left' }).click();
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('From the tunnel');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('From the tunnel')).toBeVisible();
  await reader.context.setOffline(false);

  await expect
    .poll(() => author.api.get('/posts/{feedItemId}', { path: { feedItemId: post.id } }))
    .toMatchObject({ likeCount: 1, commentCount: 1 });
});
