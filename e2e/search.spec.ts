import { expect, test } from './support/fixtures';

test('search finds a topic, a reply and a user without their diacritics', async ({
  member: { page },
}) => {
  await page.getByRole('button', { name: 'Search' }).click();
  const searchField = page.getByRole('textbox', { name: 'Search Floodlight' });

  await searchField.fill('izmir');
  await expect(page.getByRole('button', { name: /İzmir derbisi/ })).toBeVisible();

  await page.getByRole('tab', { name: 'People' }).click();
  await searchField.fill('ilker');
  await expect(page.getByRole('button', { name: /İlker Yıldız/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Replies' }).click();
  await searchField.fill('fruit basket');
  await page.getByRole('button', { name: /Second yellow/ }).click();
  await expect(page.getByRole('article').filter({ hasText: 'Second yellow' })).toBeInViewport();
});
