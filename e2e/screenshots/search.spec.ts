import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('search', async ({ createMember }) => {
  const { page } = await createMember('Alex Morgan', { route: '/search' });
  const searchField = page.getByRole('textbox', { name: 'Search Floodlight' });
  await expect(page.getByRole('button', { name: 'Tactics' })).toBeVisible();
  await captureScreen(page, 'search-start');

  await searchField.fill('derb');
  await expect(page.getByRole('button', { name: /İzmir derbisi/ })).toBeVisible();
  await captureScreen(page, 'search-topics');

  await page.getByRole('tab', { name: 'Replies' }).click();
  await searchField.fill('corner');
  await expect(page.getByRole('button', { name: /FROM A CORNER/ })).toBeVisible();
  await captureScreen(page, 'search-replies');

  await searchField.fill('bicycle kick');
  await expect(page.getByText('No replies found')).toBeVisible();
  await captureScreen(page, 'search-no-results');

  await page.getByRole('tab', { name: 'People' }).click();
  await searchField.clear();
  await expect(page.getByText('Suggested for you')).toBeVisible();
  await captureScreen(page, 'search-people-start');

  await searchField.fill('ma');
  await expect(page.getByRole('button', { name: 'Maya Okafor, @maya_o' })).toBeVisible();
  await captureScreen(page, 'search-people');
});
