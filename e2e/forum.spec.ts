import type { Page } from '@playwright/test';
import { getButton } from './support/buttons';
import { expect, openLink, openTab, test } from './support/fixtures';
import { createReply, createTopic, findTopicRoute, openCategory } from './support/forum';
import { restartOffline } from './support/restartOffline';
import { pickPhotos } from './support/social';
import { type ApiUser, createUser } from './support/users';

const getReply = (page: Page, text: string) =>
  page.getByRole('article').filter({ has: page.getByText(text, { exact: true }) });

async function sendReply(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Write a reply' }).fill(text);
  await getButton(page, 'Send').click();
}

async function createNumberedReplies(
  author: ApiUser,
  topicId: string,
  first: number,
  last: number,
) {
  for (let number = first; number <= last; number++) {
    await createReply(author, topicId, `Reply ${number}`);
  }
}

test('acceptance 3: a topic with a poll appears first in its category and earns 10 points', async ({
  member,
}) => {
  const { page, api } = member;
  await openCategory(page, 'Away days');
  await getButton(page, 'New topic').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('How are you getting to Redcliffe?');
  await page.getByRole('textbox', { name: 'Post' }).fill('The trains are off again.');
  await getButton(page, /^Add a poll/).click();
  await getButton(page, 'Add option').click();
  for (const [index, text] of ['Coach', 'Car', 'Bike'].entries()) {
    await page.getByRole('textbox', { name: `Option ${index + 1}` }).fill(text);
  }

  await getButton(page, 'Post topic').click();

  const topicCard = getButton(page, /How are you getting to Redcliffe\?$/);
  const previousFirstCard = getButton(page, /Coach for the cup tie/);
  await expect(topicCard).toBeVisible();
  await expect
    .poll(
      async () =>
        Number((await topicCard.boundingBox())?.y) <
        Number((await previousFirstCard.boundingBox())?.y),
    )
    .toBe(true);
  await topicCard.click();
  await expect(page.getByRole('radio')).toHaveCount(3);
  expect((await api.get('/me')).points).toBe(10);
});

test('acceptance 4: picking two options of a multiple-choice poll adds one to both', async ({
  createMember,
}) => {
  const author = await createUser();
  const topic = await createTopic(author, {
    poll: { mode: 'multi', options: ['Keeper', 'Left-back', 'Striker'] },
  });
  const { page } = await createMember('Sam Reyes', { route: `/topics/${topic.id}` });

  await page.getByRole('checkbox', { name: 'Keeper, 0 votes' }).click();
  await page.getByRole('checkbox', { name: 'Striker, 0 votes' }).click();
  await getButton(page, 'Vote').click();

  await expect(page.getByRole('checkbox', { name: 'Keeper, 1 vote, 100%' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Striker, 1 vote, 100%' })).toBeChecked();
  const getStoredCounts = async () =>
    (await author.api.get('/topics/{topicId}', { path: { topicId: topic.id } })).poll?.options.map(
      ({ voteCount }) => voteCount,
    );
  await expect.poll(getStoredCounts).toEqual([1, 0, 1]);
});

test('acceptance 5: quoting a reply shows the new reply with the quoted block', async ({
  createMember,
}) => {
  const author = await createUser('Sam Reyes');
  const topic = await createTopic(author);
  await createReply(author, topic.id, 'You cannot drop the captain.');
  const { page } = await createMember('Leo Brandt', { route: `/topics/${topic.id}` });

  await getReply(page, 'You cannot drop the captain.')
    .getByRole('button', { name: 'Quote Sam Reyes' })
    .click();
  await sendReply(page, 'You can when the kid has five in four.');

  const newReply = getReply(page, 'You can when the kid has five in four.');
  await expect(
    newReply.getByRole('button', { name: 'Quote of Sam Reyes: You cannot drop the captain.' }),
  ).toBeVisible();
});

test('a topic is posted with a photo, and edited to add another', async ({ member: { page } }) => {
  await openCategory(page, 'Kits and history');
  await getButton(page, 'New topic').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('My shirt collection');
  await pickPhotos(page, 'Add photos', ['shirts.jpg']);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await getButton(page, 'Post topic').click();
  await getButton(page, /^Photos My shirt collection/).click();

  await getButton(page, 'Edit topic').click();
  await pickPhotos(page, 'Add photos', ['tactics.jpg']);
  await expect(getButton(page, 'Remove photo 2')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(page.getByText(/· edited$/)).toBeVisible();
  await expect(getButton(page, /photo 2 of 2/i)).toBeVisible();
});

test('a notification opens the topic at its reply, and Back returns', async ({ member }) => {
  const { page } = member;
  const topic = await createTopic(member);
  await createNumberedReplies(await createUser('Leo Brandt'), topic.id, 1, 30);
  await getButton(page, /^Notifications/).click();

  await getButton(page, /Leo Brandt replied in/).click();

  await expect(getReply(page, 'Reply 30')).toBeInViewport();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
});

test('a long topic opens at the first unread reply and pages in both directions', async ({
  member,
}) => {
  const { page, api } = member;
  const author = await createUser();
  const topic = await createTopic(author);
  await createNumberedReplies(author, topic.id, 1, 70);
  await api.put('/topics/{topicId}/read-position', {
    path: { topicId: topic.id },
    body: { sequence: 30 },
  });

  await openLink(page, `/topics/${topic.id}`);
  await expect(getReply(page, 'Reply 31')).toBeInViewport();

  await getButton(page, 'Show earlier replies').click();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(getReply(page, 'Reply 20')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(getReply(page, 'Reply 50')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await getButton(page, 'Jump to latest').click();
  await expect(getReply(page, 'Reply 70')).toBeInViewport();
});

test('live replies wait behind a control and keep the scroll position', async ({
  createMember,
}) => {
  const author = await createUser();
  const topic = await createTopic(author);
  await createNumberedReplies(author, topic.id, 1, 10);
  const { page } = await createMember('Leo Brandt', { route: `/topics/${topic.id}?reply=4` });
  await expect(getReply(page, 'Reply 6')).toBeInViewport();
  const expectedBox = await getReply(page, 'Reply 4').boundingBox();

  await createNumberedReplies(author, topic.id, 11, 22);

  await expect(getButton(page, '12 new replies')).toBeVisible();
  expect(await getReply(page, 'Reply 4').boundingBox()).toEqual(expectedBox);
  await getButton(page, '12 new replies').click();
  await expect(getReply(page, 'Reply 11')).toBeInViewport();
});

test('a topic is readable after a restart with no network, and its writes are sent later', async ({
  createMember,
}) => {
  const author = await createUser();
  const topic = await createTopic(author);
  await createReply(author, topic.id, 'Keep it for away games.');
  const route = `/topics/${topic.id}`;
  const member = await createMember('Leo Brandt', { route });
  const { page, context } = member;
  await expect(getReply(page, 'Keep it for away games.')).toBeVisible();

  await restartOffline(member);
  await openTab(page, 'Forum');
  await openLink(page, route);
  await getReply(page, 'Keep it for away games.').getByRole('checkbox', { name: 'Upvote' }).click();
  await sendReply(page, 'No signal in the North Stand.');
  await expect(page.getByText('No signal in the North Stand.')).toBeVisible();
  await context.setOffline(false);

  const listStoredReplies = async () =>
    (await author.api.get('/topics/{topicId}/replies', { path: { topicId: topic.id } })).items;
  await expect
    .poll(listStoredReplies)
    .toMatchObject([{ upvotes: 1 }, { body: 'No signal in the North Stand.' }]);
});

test('a peak of Highlights jumps to its reply', async ({ member }) => {
  const { page } = member;
  await openLink(page, await findTopicRoute(member, 'Harbour v Northgate match thread'));
  await getButton(page, 'Highlights').click();
  await expect(page.getByText('4 big moments')).toBeVisible();

  await getButton(page, /^Peak 4/).click();

  await expect(page.getByRole('article').filter({ hasText: 'FROM A CORNER' })).toBeInViewport();
});
