import { pressButton } from '../support/buttons';
import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, test } from '../support/fixtures';
import { createReply, createTopic } from '../support/forum';
import { createReport, decideReport, getModerator } from '../support/safety';
import { createPost } from '../support/social';
import { createUser } from '../support/users';

const queueUrl = /\/moderation\/reports(\?|$)/;

test('queue and decisions', async ({ openApp }) => {
  const { page } = await openApp(await getModerator(), { route: '/moderation' });
  await expect(page.getByText(/open reports/)).toBeVisible();
  await expect(page.getByText(/^Deadline day/).last()).toBeVisible();
  await captureScreen(page, 'moderation-queue');

  await page.getByRole('radio', { name: 'Harassment' }).click();
  await expect(page.getByText(/^Deadline day/)).toHaveCount(0);
  await expect(page.getByText(/^You know nothing/)).toBeVisible();
  await captureScreen(page, 'moderation-queue-filtered');

  await pressButton(page, 'Remove, comment by Dan Cole');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'moderation-remove');
  await pressButton(page, 'Cancel');

  await pressButton(page, /You know nothing/);
  await expect(page.getByText('What members said')).toBeVisible();
  await captureScreen(page, 'moderation-report');
  await page.getByText('Topic removed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-report-end');

  await pressButton(page, 'Suspend, comment by Dan Cole');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'moderation-suspend');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Violence' }).click();
  await pressButton(page, /Bring it on Saturday/);
  await expect(page.getByText('Are you ignoring me?')).toBeVisible();
  await captureScreen(page, 'moderation-report-message');
});

test('edited, deleted and handled reports', async ({ openApp }) => {
  const [author, reporter] = await Promise.all([createUser('Ray Marsh'), createUser()]);
  const reply = await createReply(author, (await createTopic(reporter)).id, 'You are a clown.');
  const editedId = await createReport(reporter, { targetType: 'reply', targetId: reply.id });
  await author.api.put('/replies/{replyId}', {
    path: { replyId: reply.id },
    body: { body: 'I respectfully disagree.' },
  });
  const post = await createPost(author, 'Replica shirts, £10, no receipts', 'shirts.jpg');
  const deletedId = await createReport(reporter, {
    targetType: 'feedItem',
    targetId: post.id,
    reason: 'other',
  });
  await author.api.delete('/posts/{feedItemId}', { path: { feedItemId: post.id } });

  const { page } = await openApp(await getModerator(), {
    route: `/moderation/reports/${editedId}`,
  });
  await expect(page.getByText('I respectfully disagree.')).toBeVisible();
  await captureScreen(page, 'moderation-report-edited');

  await openLink(page, '/moderation');
  await page.getByRole('radio', { name: 'Other' }).click();
  await expect(page.getByText('1 photo')).toBeVisible();
  await captureScreen(page, 'moderation-queue-photo');

  await pressButton(page, /Replica shirts/);
  await expect(page.getByText('Deleted since the report')).toBeVisible();
  await captureScreen(page, 'moderation-report-deleted');

  await Promise.all([decideReport(editedId), decideReport(deletedId)]);
  await page.reload();
  await openLink(page, `/moderation/reports/${editedId}`);
  await expect(page.getByRole('button', { name: 'Next report' })).toBeVisible();
  await captureScreen(page, 'moderation-report-handled');
});

test('suspensions and audit log', async ({ openApp }) => {
  const { page } = await openApp(await getModerator(), { route: '/moderation' });
  await pressButton(page, 'Audit log');
  await expect(page.getByText(/By Ines Duarte/).first()).toBeVisible();
  await captureScreen(page, 'moderation-audit-log');

  await pressButton(page, 'Back');
  await pressButton(page, 'Suspensions');
  await expect(page.getByText('Gus Ward')).toBeVisible();
  await captureScreen(page, 'moderation-suspensions');

  await pressButton(page, 'Lift the suspension of Vic Turner');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'moderation-lift');
});

test('empty lists', async ({ openApp }) => {
  const { page } = await openApp(await getModerator(), {
    route: '/moderation',
    beforeLoad: (page) =>
      page.route('**/moderation/*', (route) =>
        route.fulfill({ json: { items: [], openReportCount: 0 } }),
      ),
  });
  await expect(page.getByText('All clear')).toBeVisible();
  await captureScreen(page, 'moderation-queue-empty');

  await pressButton(page, 'Suspensions');
  await expect(page.getByText('Nobody is suspended')).toBeVisible();
  await captureScreen(page, 'moderation-suspensions-empty');

  await pressButton(page, 'Back');
  await pressButton(page, 'Audit log');
  await expect(page.getByText('No actions yet')).toBeVisible();
  await captureScreen(page, 'moderation-audit-log-empty');
});

test('loading, failed and offline queue', async ({ openApp, expectedErrors }) => {
  expectedErrors.push(/status of 500/);
  const { page, context } = await openApp(await getModerator(), {
    route: '/moderation',
    beforeLoad: (page) => page.route(queueUrl, () => undefined),
  });
  await expect(page.getByRole('heading', { name: 'Moderation queue' })).toBeVisible();
  await captureScreen(page, 'moderation-queue-loading');

  await page.route(queueUrl, (route) => route.fulfill({ status: 500, json: { code: 'internal' } }));
  await page.getByRole('radio', { name: 'Spam' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'moderation-queue-failed');

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: /offline/ })).toBeVisible();
  await captureScreen(page, 'moderation-queue-offline');
});

test('a member follows a link to the queue', async ({ createMember }) => {
  const { page } = await createMember('Alex Morgan', { route: '/moderation' });
  await expect(page.getByText('For moderators only')).toBeVisible();
  await captureScreen(page, 'moderation-restricted');
});

for (const [name, button, pathPattern] of [
  ['moderation-report', /You know nothing/, /^\/moderation\/reports\/./],
  ['moderation-suspensions', 'Suspensions', /^\/moderation\/suspensions$/],
  ['moderation-audit-log', 'Audit log', /^\/moderation\/actions$/],
] as const) {
  test(`query states of ${name}`, async ({ openApp }) => {
    const moderator = await openApp(await getModerator(), { route: '/moderation' });
    await expect(moderator.page.getByText(/^You know nothing/)).toBeVisible();
    await captureQueryStates(moderator, name, pathPattern, () =>
      pressButton(moderator.page, button),
    );
  });
}
