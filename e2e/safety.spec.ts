import type { Page } from '@playwright/test';
import { pressButton } from './support/buttons';
import { expect, openLink, openTab, test } from './support/fixtures';
import { createReply, createTopic } from './support/forum';
import { getThreadRoute, postMessage, sendMessage } from './support/messages';
import { createReport, decideReport, getModerator, openDeleteAccount } from './support/safety';
import { enterCode, signIn } from './support/signIn';
import { createUser, getSmsCode } from './support/users';

async function confirmDeletion(page: Page, phone: string): Promise<void> {
  await pressButton(page, 'Send me a code');
  await expect(page.getByRole('heading', { name: 'Confirm with your code' })).toBeVisible();
  await enterCode(page, await getSmsCode(phone));
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
}

test('acceptance 11: after A blocks B, B’s posts disappear for A and B cannot message A', async ({
  openApp,
}) => {
  const [maya, dan, leo] = await Promise.all([
    createUser('Maya Okafor'),
    createUser('Dan Cole'),
    createUser('Leo Brandt'),
  ]);
  const topic = await createTopic(leo);
  await createReply(dan, topic.id, 'You lot know nothing');
  await createReply(leo, topic.id, 'Back four for me');
  await postMessage(dan, maya, 'Answer me');
  const { page } = await openApp(maya, { route: `/topics/${topic.id}` });
  const blocked = await openApp(dan, { route: getThreadRoute(maya) });
  await expect(page.getByText('You lot know nothing')).toBeVisible();
  await expect(blocked.page.getByText('Answer me').last()).toBeVisible();

  await openLink(page, `/users/${dan.user.id}`);
  await expect(page.getByText(`@${dan.user.username}`)).toBeVisible();
  await pressButton(page, 'More options');
  await pressButton(page, 'Block');
  await page
    .getByRole('dialog', { name: 'Block Dan Cole?' })
    .getByText('Block', { exact: true })
    .click();

  await expect(page.getByText('Dan Cole is blocked.')).toBeVisible();
  await expect(page.getByText('Back four for me')).toBeVisible();
  await expect(page.getByText('You lot know nothing')).toHaveCount(0);
  await sendMessage(blocked.page, 'Are you ignoring me?');
  await expect(blocked.page.getByText('You can’t message this member.')).toBeVisible();
  expect((await maya.api.get('/conversations')).items).toEqual([]);
});

test('Unblock in Settings brings the member back', async ({ member: { page, api } }) => {
  const dan = await createUser('Dan Cole');
  await api.put('/blocks/{userId}', { path: { userId: dan.user.id } });
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await pressButton(page, /Blocked users/);

  await pressButton(page, 'Unblock Dan Cole');
  await pressButton(page, 'Unblock');

  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await openLink(page, `/users/${dan.user.id}`);
  await expect(page.getByText(`@${dan.user.username}`)).toBeVisible();
});

test('a reported topic is removed and its points are reversed', async ({
  createMember,
  openApp,
}) => {
  const author = await createMember('Ray Marsh');
  const topic = await createTopic(author, { title: 'They should all go home' });
  const reporter = await createMember('Tom Vale', { route: `/topics/${topic.id}` });
  await reporter.api.put('/topics/{topicId}/upvote', { path: { topicId: topic.id } });
  await openTab(author.page, 'Profile');
  await expect(author.page.getByText('12 pts')).toBeVisible();

  await pressButton(reporter.page, 'Topic options');
  await pressButton(reporter.page, 'Report topic');
  await reporter.page.getByRole('radio', { name: 'Hate' }).click();
  await reporter.page.getByRole('textbox', { name: 'Note' }).fill('Aimed at the away fans');
  await pressButton(reporter.page, 'Send report');
  await expect(reporter.page.getByText(/A moderator will take a look/)).toBeVisible();

  const { page } = await openApp(await getModerator());
  await openTab(page, 'Profile');
  await pressButton(page, /Moderation/);
  await page.getByRole('radio', { name: 'Hate' }).click();
  await pressButton(page, /They should all go home/);
  await expect(page.getByText('Aimed at the away fans')).toBeVisible();
  await pressButton(page, 'Remove, topic by Ray Marsh');
  await pressButton(page, 'Remove topic');

  await expect(page.getByText('Nothing under Hate')).toBeVisible();
  await expect(author.page.getByText('0 pts', { exact: true })).toBeVisible();
  await openLink(author.page, '/notifications');
  await expect(author.page.getByText('A moderator removed your topic').last()).toBeVisible();
});

test('a suspended user is signed out until a moderator lifts it', async ({
  createMember,
  openApp,
}) => {
  const suspended = await createMember('Carl Stone');
  await expect(suspended.page.getByRole('tab', { name: 'Forum' })).toBeVisible();
  const reportId = await createReport(await createUser(), {
    targetType: 'user',
    targetId: suspended.user.id,
  });
  const { page } = await openApp(await getModerator(), {
    route: `/moderation/reports/${reportId}`,
  });

  await pressButton(page, 'Suspend, profile by Carl Stone');
  await pressButton(page, 'Suspend for 7 days');

  await expect(suspended.page.getByText(/You were signed out/)).toBeVisible();
  await signIn(suspended.page, suspended.user.phone);
  await expect(suspended.page.getByText(/You can sign in again on \d+ \w+ \d{4}/)).toBeVisible();

  await openLink(page, '/moderation');
  await pressButton(page, 'Suspensions');
  await pressButton(page, 'Lift the suspension of Carl Stone');
  await pressButton(page, 'Lift suspension');
  await expect(page.getByText('Carl Stone can sign in again.')).toBeVisible();
  await pressButton(suspended.page, 'Back');
  await signIn(suspended.page, suspended.user.phone);
  await expect(suspended.page.getByRole('tab', { name: 'Forum' })).toBeVisible();
});

test('a deleted account leaves anonymous posts and a number on hold', async ({ createMember }) => {
  const leaver = await createMember('Nia Clarke');
  const topic = await createTopic(leaver);
  await openDeleteAccount(leaver.page);

  await confirmDeletion(leaver.page, leaver.user.phone);

  await expect(leaver.page.getByText(/You were signed out/)).toHaveCount(0);
  await signIn(leaver.page, leaver.user.phone);
  await expect(leaver.page.getByText(/You can use it again from \d+ \w+ \d{4}/)).toBeVisible();
  const { page } = await createMember('Leo Brandt', { route: `/topics/${topic.id}` });
  await expect(page.getByText('Deleted user')).toBeVisible();
  await expect(page.getByRole('button', { name: /Deleted user,|Nia Clarke/ })).toHaveCount(0);
});

test('a suspended user deletes their account, and the suspension stays', async ({ page }) => {
  const { user } = await createUser();
  const reportId = await createReport(await createUser(), {
    targetType: 'user',
    targetId: user.id,
  });
  await decideReport(reportId, { suspensionLength: 'permanent' });
  await page.goto('/');
  await signIn(page, user.phone);
  await pressButton(page, /Delete/);

  await confirmDeletion(page, user.phone);

  await signIn(page, user.phone);
  await expect(page.getByText(/suspended your account permanently/)).toBeVisible();
});
