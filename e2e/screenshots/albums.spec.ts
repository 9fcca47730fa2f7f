import { randomUUID } from 'node:crypto';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, test } from '../support/fixtures';
import { pickPhotos } from '../support/social';
import { createUser } from '../support/users';

test('album', async ({ openApp }) => {
  const owner = await createUser();
  const album = await owner.api.post('/albums', { body: { id: randomUUID(), title: 'Away days' } });
  const { page } = await openApp(owner, { route: `/albums/${album.id}` });
  await expect(page.getByText('An empty album')).toBeVisible();
  await captureScreen(page, 'album-empty');

  const fileNames = ['crowd', 'stadium', 'shirts', 'corner', 'sunset', 'tactics', 'crowd'];
  await pickPhotos(
    page,
    'Add photos',
    fileNames.map((name) => `${name}.jpg`),
  );
  await expect(page.getByRole('button', { name: 'Photo 7 of 7' })).toBeVisible();
  await captureScreen(page, 'album');

  await page.getByRole('button', { name: 'Photo 2 of 7' }).click();
  await expect(page.getByText('2 / 7')).toBeVisible();
  await captureScreen(page, 'album-viewer');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.route('**/media?*', () => undefined);
  await page.route(
    '**/media?*',
    (route) => route.fulfill({ status: 400, json: { code: 'imageCorrupt', message: '' } }),
    { times: 1 },
  );
  await pickPhotos(page, 'Add photos', ['shirts.jpg', 'sunset.jpg', 'stadium.jpg']);
  await expect(page.getByText('1 photo wasn’t added.')).toBeVisible();
  await captureScreen(page, 'album-uploads');

  await page.getByRole('button', { name: 'Photo not added' }).click();
  await expect(page.getByRole('button', { name: 'Discard' })).toBeInViewport();
  await captureScreen(page, 'album-upload-menu');

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Album options' }).click();
  await page.getByRole('button', { name: 'Rename album' }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport();
  await captureScreen(page, 'album-title');

  await openLink(page, `/albums/${randomUUID()}`);
  await expect(page.getByText('This album is gone')).toBeVisible();
  await captureScreen(page, 'album-unavailable');
});
