import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('a link that matches no screen', async ({ createMember }) => {
  const { page } = await createMember('Alex Morgan', { route: '/no-such-screen' });
  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await captureScreen(page, 'link-unavailable');
});
