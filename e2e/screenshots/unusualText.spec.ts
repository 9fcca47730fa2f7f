import { randomUUID } from 'node:crypto';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, test } from '../support/fixtures';
import { createReply, createTopic } from '../support/forum';
import {
  createPost,
  makeFriends,
  pickPhotos,
  sendFriendRequest,
  uploadPhoto,
} from '../support/social';
import { createUser } from '../support/users';

const longestName = 'Maximilian Featherstonhaugh-Worthing ⚽🏆🔥';
const rightToLeftName = 'ليلى منصور';
const rightToLeftText =
  'يا لها من مباراة! هدف في الدقيقة 90 قلب كل شيء، والجمهور لم يتوقف عن الغناء 🎉';
const unbrokenWord = `G${'O'.repeat(70)}AL 🔥🔥🔥`;
const longestTitle =
  'Is it finally time to admit that the back three, the false nine and the inverted full-backs were one long experiment? 🤔⚽';

async function createUsers() {
  const [longestUser, rightToLeftUser] = await Promise.all([
    createUser(longestName),
    createUser(rightToLeftName),
  ]);
  return { longestUser, rightToLeftUser };
}

test('feed, post and notifications', async ({ openApp }) => {
  const { longestUser, rightToLeftUser } = await createUsers();
  await makeFriends(longestUser, rightToLeftUser);
  const post = await createPost(longestUser, rightToLeftText);
  for (const [author, text] of [
    [longestUser, unbrokenWord],
    [rightToLeftUser, rightToLeftText],
  ] as const) {
    await author.api.post('/posts/{feedItemId}/comments', {
      path: { feedItemId: post.id },
      body: { id: randomUUID(), text },
    });
  }
  const topic = await createTopic(longestUser, { title: longestTitle });
  await createReply(rightToLeftUser, topic.id, rightToLeftText);

  const { page } = await openApp(longestUser, { permissions: ['notifications'] });
  await expect(page.getByText(longestTitle)).toBeVisible();
  await captureScreen(page, 'unusual-text-feed');

  await openLink(page, '/notifications');
  await expect(page.getByRole('button', { name: /commented on your post/ })).toBeVisible();
  await captureScreen(page, 'unusual-text-notifications');

  await openLink(page, `/posts/${post.id}`);
  await page.getByText(unbrokenWord).scrollIntoViewIfNeeded();
  await captureScreen(page, 'unusual-text-post');

  await openLink(page, '/settings');
  await expect(page.getByText('Version')).toBeVisible();
  await captureScreen(page, 'unusual-text-settings');
});

test('forum and search', async ({ openApp }) => {
  const { longestUser, rightToLeftUser } = await createUsers();
  const options = [
    'Keep the shape, but only when both of the wing-backs are fit enough to last 90',
    'لا، شكرا 🙅',
  ];
  const topic = await createTopic(longestUser, {
    title: longestTitle,
    body: rightToLeftText,
    poll: { mode: 'multi', options },
  });
  const reply = await createReply(rightToLeftUser, topic.id, rightToLeftText);
  await createReply(longestUser, topic.id, unbrokenWord, reply.id);

  const { page } = await openApp(longestUser, { route: `/categories/${topic.categoryId}` });
  const topicCard = page.getByRole('button', { name: longestTitle }).first();
  await expect(topicCard).toBeVisible();
  await captureScreen(page, 'unusual-text-topics');

  await openLink(page, `/topics/${topic.id}`);
  await expect(page.getByRole('heading', { name: longestTitle })).toBeVisible();
  await captureScreen(page, 'unusual-text-topic');

  await page.getByRole('button', { name: 'Edit topic' }).click();
  await pickPhotos(page, 'Add photos', ['crowd.jpg', 'stadium.jpg', 'shirts.jpg', 'corner.jpg']);
  await expect(page.getByRole('button', { name: 'Remove photo 4' })).toBeVisible();
  await captureScreen(page, 'unusual-text-edit-topic');

  await openLink(page, `/topics/${topic.id}?reply=1`);
  await page.getByRole('button', { name: /^Quote \W*ليلى/ }).click();
  await captureScreen(page, 'unusual-text-replies');

  await openLink(page, '/search');
  await page.getByRole('textbox', { name: 'Search Floodlight' }).fill('مباراة');
  await expect(topicCard).toBeVisible();
  await captureScreen(page, 'unusual-text-search');
});

test('friend requests and an album', async ({ member }) => {
  const { page } = member;
  const { longestUser, rightToLeftUser } = await createUsers();
  await sendFriendRequest(longestUser, member);
  await sendFriendRequest(rightToLeftUser, member);
  await openLink(page, '/friend-requests');
  await expect(page.getByRole('button', { name: /^Accept/ })).toHaveCount(2);
  await captureScreen(page, 'unusual-text-friend-requests');

  const title = 'Every away end from Redcliffe to Millbrook, 2019 to 2026 🚌🧣';
  const album = await rightToLeftUser.api.post('/albums', { body: { id: randomUUID(), title } });
  const photoId = await uploadPhoto(rightToLeftUser, 'crowd.jpg');
  await rightToLeftUser.api.put('/albums/{albumId}/photos/{photoId}', {
    path: { albumId: album.id, photoId },
  });
  await openLink(page, `/albums/${album.id}`);
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await captureScreen(page, 'unusual-text-album');
});
