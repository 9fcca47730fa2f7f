import { pressButton } from '../support/buttons';
import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, test } from '../support/fixtures';
import { createTopic } from '../support/forum';
import { openDeleteAccount } from '../support/safety';
import { enterCode, getWrongCode } from '../support/signIn';
import { createUser, getDemoUser, getSmsCode } from '../support/users';

test('report sheet', async ({ createMember }) => {
  const topic = await createTopic(await createUser('Dan Cole'));
  const { page, context } = await createMember('Alex Morgan', { route: `/topics/${topic.id}` });
  await expect(page.getByText('Make your case.')).toBeVisible();
  await pressButton(page, 'Topic options');
  await pressButton(page, 'Report topic');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await captureScreen(page, 'safety-report');

  // A sheet that no longer fits after a resize keeps its position, so it grows at the small size.
  await page.setViewportSize({ width: 360, height: 640 });
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Note' }).fill('Posted in every category');
  await pressButton(page, 'Send report');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'safety-report-failed');
});

test('blocking', async ({ createMember }) => {
  const { page, api } = await createMember('Alex Morgan', { route: '/blocked-users' });
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await captureScreen(page, 'safety-blocked-empty');

  for (const username of ['max_featherstonhaugh', 'raj_n', 'dan_c']) {
    const { user } = await getDemoUser(username);
    await api.put('/blocks/{userId}', { path: { userId: user.id } });
  }
  await expect(page.getByText('Dan Cole')).toBeVisible();
  await captureScreen(page, 'safety-blocked');

  await pressButton(page, 'Unblock Dan Cole');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'safety-unblock');

  await openLink(page, `/users/${(await getDemoUser('joe_p')).user.id}`);
  await pressButton(page, 'More options');
  await pressButton(page, 'Block');
  await expect(page.getByRole('heading', { name: 'Block Joe Park?' })).toBeInViewport();
  await captureScreen(page, 'safety-block');
});

test('account deletion', async ({ member: { page, user } }) => {
  await openDeleteAccount(page);
  await expect(page.getByText('Before you go')).toBeVisible();
  await captureScreen(page, 'safety-delete');

  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Confirm with your code')).toBeVisible();
  await captureScreen(page, 'safety-delete-code');

  const code = await getSmsCode(user.phone);
  await enterCode(page, getWrongCode(code, 1));
  await expect(page.getByText(/4 tries left/)).toBeVisible();
  await captureScreen(page, 'safety-delete-wrong-code');

  await enterCode(page, code);
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await captureScreen(page, 'safety-deleted');
});

test('query states of safety-blocked', ({ member }) =>
  captureQueryStates(member, 'safety-blocked', /^\/blocks$/, () =>
    openLink(member.page, '/blocked-users'),
  ));
