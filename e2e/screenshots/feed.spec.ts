import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, test } from '../support/fixtures';
import { createPost, pickPhotos } from '../support/social';
import { createUser, getDemoUser } from '../support/users';

test('feed and post', async ({ openApp }) => {
  const { page, context } = await openApp(await getDemoUser('maya_o'));
  const caption = page.getByRole('button', { name: /^Away end was bouncing/ });
  await expect(caption).toBeVisible();
  await captureScreen(page, 'feed');

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 620);
  await captureScreen(page, 'feed-scrolled');

  await page.mouse.wheel(0, -620);
  await caption.click();
  await expect(page.getByText('Already booked the train')).toBeVisible();
  await captureScreen(page, 'feed-post');

  await page.getByRole('button', { name: 'Post options' }).click();
  await expect(page.getByRole('button', { name: 'Share' })).toBeInViewport();
  await captureScreen(page, 'feed-post-menu');

  await page.reload();
  await expect(caption).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Showing saved content')).toBeVisible();
  await captureScreen(page, 'feed-offline');
});

test('loading and error', async ({ createMember, expectedErrors }) => {
  expectedErrors.push(/status of 503/);
  const loading = new EventEmitter();
  const captured = once(loading, 'captured');
  const { page } = await createMember('Alex Morgan', {
    beforeLoad: (newPage) =>
      newPage.route(
        (url) => url.pathname === '/feed',
        async (route) => {
          await captured;
          await route.fulfill({ status: 503, json: { code: 'unavailable', message: '' } });
        },
      ),
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'feed-loading');

  loading.emit('captured');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'feed-error');
});

test('composer', async ({ member: { page } }) => {
  await expect(page.getByText('Quiet before kick-off')).toBeVisible();
  await captureScreen(page, 'feed-empty');

  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'feed-composer-empty');

  await pickPhotos(page, 'Add photos', ['crowd.jpg', 'stadium.jpg', 'corner.jpg']);
  await page.getByRole('button', { name: 'Remove photo 3' }).waitFor();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Under the lights at last.');
  await captureScreen(page, 'feed-composer');

  await page.route('**/media?*', (route) =>
    route.fulfill({ status: 400, json: { code: 'imageCorrupt', message: '' } }),
  );
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await captureScreen(page, 'feed-post-rejected');
});

test('post states', async ({ openApp }) => {
  const author = await createUser('Maximilian Featherstonhaugh-Worthing ⚽🏆🔥');
  const post = await createPost(author, 'Midweek at Millbrook.', 'sunset.jpg');
  const { page, context } = await openApp(author, { route: `/posts/${post.id}` });
  await expect(page.getByText('No comments yet')).toBeVisible();
  await captureScreen(page, 'feed-post-no-comments');

  await context.setOffline(true);
  await page
    .getByRole('textbox', { name: 'Add a comment' })
    .fill('Would do it again for this sky.');
  await page.getByRole('button', { name: 'Send' }).click();
  await captureScreen(page, 'feed-comment-unsent');

  await author.api.delete('/posts/{feedItemId}', { path: { feedItemId: post.id } });
  await page.getByRole('button', { name: 'Back' }).click();
  await context.setOffline(false);
  await expect(page.getByText('Unsent comment')).toBeVisible();
  await captureScreen(page, 'feed-comment-rejected');

  await openLink(page, `/posts/${randomUUID()}`);
  await expect(page.getByText('This post is gone')).toBeVisible();
  await captureScreen(page, 'feed-post-unavailable');
});
