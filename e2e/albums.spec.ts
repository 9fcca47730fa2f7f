import { expect, openTab, test } from './support/fixtures';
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
