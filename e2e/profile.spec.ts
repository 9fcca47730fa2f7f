import { join } from 'node:path';
import { expect, openLink, openTab, test } from './support/fixtures';
import { createUser } from './support/users';

const photoPath = join(__dirname, '../src/assets/images/stadium.jpg');

test('an edited profile is shown to its owner and to others', async ({ member, createMember }) => {
  const { page } = member;
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles(photoPath);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Robin Keane');
  await page.getByRole('textbox', { name: 'Mood' }).fill('Top of the league 🏆');
  await page.getByRole('textbox', { name: 'About' }).fill('North Stand, <b>row F</b>');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Robin Keane' })).toBeVisible();

  const visitor = await createMember('Sam Lowe', { route: `/users/${member.user.id}` });
  await expect(visitor.page.getByText('Top of the league 🏆')).toBeVisible();
  await expect(visitor.page.locator('img[src*="/media/"]')).toHaveCount(1);
  await visitor.page.getByRole('tab', { name: 'About' }).click();
  await expect(visitor.page.getByText('North Stand, <b>row F</b>')).toBeVisible();
});

test('a visitor appears in the list and is new only once', async ({ createMember, openApp }) => {
  const owner = await createUser();
  await createMember('Sam Lowe', { route: `/users/${owner.user.id}` });
  await expect.poll(async () => (await owner.api.get('/me/visits')).items).toHaveLength(1);

  const { page } = await openApp(owner);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Visitors, 1 new' }).click();
  await expect(page.getByRole('button', { name: /^Sam Lowe/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Visitors', exact: true })).toBeVisible();
});

test('blocking leaves the profile and makes it unavailable', async ({ member: { page } }) => {
  const route = `/users/${(await createUser('Sam Lowe')).user.id}`;
  await openLink(page, route);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await page
    .getByRole('dialog', { name: 'Block Sam Lowe?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();

  await openLink(page, route);

  await expect(page.getByText('Profile not available')).toBeVisible();
});
