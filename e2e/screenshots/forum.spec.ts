import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { serverUrl } from '../support/addresses';
import { getButton } from '../support/buttons';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, openTab, test } from '../support/fixtures';
import { createReply, createTopic, findTopicRoute, openCategory } from '../support/forum';
import { uploadPhoto } from '../support/social';
import { createUser, getDemoUser } from '../support/users';

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('forum: browsing', async ({ openApp }) => {
  const member = await openApp(await getDemoUser('maya_o'));
  const { page } = member;
  await openTab(page, 'Forum');
  await captureWhenVisible(page, 'Kits and history', 'forum-categories');
  await openCategory(page, 'Match day');
  await captureWhenVisible(page, 'Player ratings from the derby', 'forum-topics');

  await getButton(page, /Who starts up front on Saturday\?$/).click();
  await page.getByRole('radio', { name: /^The academy kid/ }).click();
  await captureWhenVisible(page, 'Change vote', 'forum-topic-poll');
  await getButton(page, 'Quote Sam Reyes').click();
  await page
    .getByRole('textbox', { name: 'Write a reply' })
    .fill('He has earned the armband, not the shirt.');
  await captureScreen(page, 'forum-topic-quoting');
  await getButton(page, 'Topic options').click();
  await captureWhenVisible(page, 'Share topic', 'forum-topic-menu');

  await openLink(page, await findTopicRoute(member, 'Harbour v Northgate match thread'));
  await expect(page.getByText(/^The pie queue/)).toBeInViewport();
  await captureScreen(page, 'forum-topic-first-unread');
  await getButton(page, 'Highlights').click();
  await captureWhenVisible(page, '4 big moments', 'forum-highlights');
  await getButton(page, /^Peak 4/).click();
  await expect(page.getByRole('article').filter({ hasText: 'FROM A CORNER' })).toBeInViewport();
  await captureScreen(page, 'forum-topic-marked-reply');
});

test('forum: opening posts', async ({ member }) => {
  const { page } = member;
  await openLink(page, await findTopicRoute(member, 'Harbour v Northgate match thread'));
  await captureWhenVisible(page, 'Catch up on the big moments', 'forum-topic-photo');
  await openLink(page, await findTopicRoute(member, 'spend in January'));
  await page.getByRole('checkbox', { name: /^Left-back/ }).click();
  await captureScreen(page, 'forum-topic-multiple-choice');
  await openLink(page, await findTopicRoute(member, 'Player ratings'));
  await captureWhenVisible(page, /final result/, 'forum-topic-closed-poll');
  await openLink(page, `/topics/${randomUUID()}`);
  await captureWhenVisible(page, 'This topic isn’t available', 'forum-topic-unavailable');
});

test('forum: photo grids', async ({ member }) => {
  const fileNames = [
    'corner.jpg',
    'crowd.jpg',
    'shirts.jpg',
    'stadium.jpg',
    'sunset.jpg',
    'tactics.jpg',
  ];
  for (const count of [4, 5, 6]) {
    const imageIds = await Promise.all(
      fileNames.slice(0, count).map((name) => uploadPhoto(member, name)),
    );
    const topic = await createTopic(member, {
      title: `${count} photos from the away end`,
      imageIds,
    });
    await openLink(member.page, `/topics/${topic.id}`);
    await captureWhenVisible(member.page, topic.title, `forum-topic-${count}-photos`);
  }
});

test('forum: writing a topic', async ({ member: { page, context } }) => {
  await openCategory(page, 'Transfers');
  await expect(page.getByText('Lindqvist to Millbrook')).toBeVisible();
  await getButton(page, 'New topic').click();
  await captureWhenVisible(page, 'Add a poll', 'forum-new-topic');

  await getButton(page, /^Add a poll/).click();
  await getButton(page, 'Add option').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Sell or keep the captain?');
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Sell');
  await page.getByRole('textbox', { name: 'Option 2' }).fill('Keep');
  await page.getByRole('switch', { name: 'Set a closing time' }).click();
  await getButton(page, 'Post topic').click();
  await captureWhenVisible(page, 'This can’t be empty.', 'forum-new-topic-poll');

  await getButton(page, 'Remove option 3').click();
  await context.setOffline(true);
  await getButton(page, 'Post topic').click();
  await captureWhenVisible(page, 'Lindqvist to Millbrook', 'forum-topics-offline');
});

test('forum: replying', async ({ member }) => {
  const { page, context } = member;
  const other = await createUser('Maximilian Featherstonhaugh-Worthing');
  const topic = await createTopic(member, {
    poll: { mode: 'single', options: ['Keep it', 'Bin it'] },
  });
  await openLink(page, `/topics/${topic.id}`);
  await page.getByRole('radio', { name: /^Keep it/ }).click();
  await captureWhenVisible(page, /Be the first to reply/, 'forum-topic-no-replies');
  await getButton(page, 'Edit topic').click();
  await captureWhenVisible(page, /People have voted/, 'forum-edit-topic');
  await getButton(page, 'Back').click();

  const removedReply = await createReply(other, topic.id, 'Never.');
  await createReply(
    other,
    topic.id,
    'On reflection, see https://example.org/back-three',
    removedReply.id,
  );
  await other.api.delete('/replies/{replyId}', { path: { replyId: removedReply.id } });
  const quotedReply = await createReply(
    other,
    topic.id,
    'It is a back five with better marketing.',
  );
  await captureWhenVisible(page, '2 new replies', 'forum-topic-new-replies');
  await getButton(page, '2 new replies').click();

  await page
    .getByRole('article')
    .filter({ hasText: 'better marketing' })
    .getByRole('button', { name: /^Quote Max/ })
    .click();
  await context.setOffline(true);
  await page
    .getByRole('textbox', { name: 'Write a reply' })
    .fill('Marketing that keeps clean sheets.');
  await getButton(page, 'Send').click();
  await captureScreen(page, 'forum-topic-offline');
  await other.api.delete('/replies/{replyId}', { path: { replyId: quotedReply.id } });
  await context.setOffline(false);
  await captureWhenVisible(page, /The post you quoted is gone/, 'forum-topic-rejected-reply');
  await getButton(page, 'Back').click();
  await openTab(page, 'Forum');
  await captureWhenVisible(page, 'Replies that weren’t sent', 'forum-categories-rejected-reply');
});

test('forum: an empty category', async ({ member }) => {
  const { page } = member;
  await page.route(`${serverUrl}/categories/*/topics`, (route) =>
    route.fetch().then((response) => route.fulfill({ response, json: { items: [] } })),
  );
  await openCategory(page, 'Tactics');
  await captureWhenVisible(page, 'Start a topic', 'forum-topics-empty');
});

test('forum: editing a reply', async ({ member }) => {
  const topic = await createTopic(member);
  await createReply(member, topic.id, 'Keep it until the wing-backs are fit.');
  await openLink(member.page, `/topics/${topic.id}?reply=1`);
  await getButton(member.page, 'Edit reply').click();
  await captureWhenVisible(member.page, 'Editing your reply', 'forum-topic-editing-reply');
});

test('forum: a next page that fails', async ({ member: { page } }) => {
  await page.route(`${serverUrl}/categories/*/topics?cursor=*`, (route) => route.abort());
  await page.route(`${serverUrl}/categories/*/topics`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), nextCursor: 'next' } });
  });
  await openCategory(page, 'Kits and history');
  await captureWhenVisible(page, 'Couldn’t load more.', 'forum-topics-paging-failed');
});
