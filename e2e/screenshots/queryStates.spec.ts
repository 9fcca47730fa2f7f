import { randomUUID } from 'node:crypto';
import { captureQueryStates } from '../support/captureQueryStates';
import { openLink, openTab, test } from '../support/fixtures';
import { findTopicRoute, openCategory } from '../support/forum';

for (const [name, route, pathPattern] of [
  ['album', `/albums/${randomUUID()}`, /^\/albums\//],
  ['feed-post', `/posts/${randomUUID()}`, /^\/posts\//],
  ['forum-topic', `/topics/${randomUUID()}`, /^\/topics\//],
  ['friends-requests', '/friend-requests', /^\/friend-requests$/],
  ['friends-suggestions', '/find-friends', /^\/friend-suggestions$/],
  ['notifications', '/notifications', /^\/notifications$/],
] as const) {
  test(name, ({ member }) =>
    captureQueryStates(member, name, pathPattern, () => openLink(member.page, route)),
  );
}

test('forum-categories', ({ member }) =>
  captureQueryStates(member, 'forum-categories', /^\/categories$/, () =>
    openTab(member.page, 'Forum'),
  ));

test('forum-topics', ({ member }) =>
  captureQueryStates(member, 'forum-topics', /\/topics$/, () =>
    openCategory(member.page, 'Tactics'),
  ));

test('forum-highlights', ({ member }) =>
  captureQueryStates(member, 'forum-highlights', /\/highlights$/, async () => {
    await openLink(member.page, await findTopicRoute(member, 'Harbour v Northgate match thread'));
    await member.page.getByRole('button', { name: 'Highlights', exact: true }).click();
  }));

test('notifications-settings', ({ member }) =>
  captureQueryStates(member, 'notifications-settings', /\/notification-settings$/, async () => {
    await openLink(member.page, '/settings');
    await member.page.getByRole('button', { name: 'Notifications', exact: true }).click();
  }));

test('search', ({ member }) =>
  captureQueryStates(member, 'search', /^\/search\/posts$/, async () => {
    await openLink(member.page, '/search');
    await member.page.getByRole('textbox', { name: 'Search Floodlight' }).fill('derby');
  }));
