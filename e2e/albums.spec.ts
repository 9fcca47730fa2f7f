import { randomUUID } from 'node:crypto';
import { expect, openLink, openTab, test } from './support/fixtures';
import { restartOffline } from './support/restartOffline';
import { pickPhotos } from './support/social';

test('an album is created, filled, trimmed and deleted', async ({ member: { page } }) => {
  await openTab(page, 'Profile');
  await openTab(page, 'Albums');
  await page.getByRole('button', { name: 'New album' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Away days');
  await page.getByRole('button', { name: 'Create album' }).click();

  await pickPhotos(page, 'Add photos', ['crowd.jpg', 'corner.jpg', 'sunset.jpg']);
  await page.getByRole('button', { name: 'Photo 2 of 3' }).click();
  await page.getByRole('button', { name: 'Delete photo' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Photo 2 of 2' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Away days, 2 photos' }).click();
  await page.getByRole('button', { name: 'Album options' }).click();
  await page.getByRole('button', { name: 'Delete album' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No albums yet')).toBeVisible();
});

test('photos that are picked offline are added after a restart', async ({ member }) => {
  const { page, context, api } = member;
  const album = await api.post('/albums', { body: { id: randomUUID(), title: 'Away days' } });
  await openLink(page, `/albums/${album.id}`);
  await expect(page.getByText('An empty album')).toBeVisible();
  await context.setOffline(true);
  await pickPhotos(page, 'Add photos', ['crowd.jpg', 'corner.jpg']);
  await expect(page.getByRole('button', { name: 'Photo waiting to be added' })).toHaveCount(2);

  await restartOffline(member);
  await context.setOffline(false);

  const listPhotos = async () =>
    (await api.get('/albums/{albumId}', { path: { albumId: album.id } })).photos;
  await expect.poll(listPhotos).toHaveLength(2);
});
