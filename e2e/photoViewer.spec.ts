import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { pickPhotos } from './support/social';

type Point = [x: number, y: number];

const viewportWidth = 390;
const gestureStepCount = 10;

const getViewedPhoto = (page: Page) => page.getByRole('img', { name: 'Photo 2 of 3' });

async function getViewedWidth(page: Page) {
  return (await getViewedPhoto(page).locator('img').last().boundingBox())?.width;
}

/** Moves one finger along each of `strokes` at the same time. */
async function dragFingers(page: Page, ...strokes: { from: Point; to: Point }[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= gestureStepCount; step++) {
    const progress = step / gestureStepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(({ from, to }, id) => ({
        id,
        x: from[0] + (to[0] - from[0]) * progress,
        y: from[1] + (to[1] - from[1]) * progress,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test.beforeEach(async ({ member: { page } }) => {
  await page.getByRole('button', { name: 'New post' }).click();
  await pickPhotos(page, 'Add photos', ['crowd.jpg', 'corner.jpg', 'sunset.jpg']);
  await page.getByRole('button', { name: 'Photo 2 of 3' }).click();
  await expect(getViewedPhoto(page)).toBeInViewport({ ratio: 1 });
});

test('a swipe shows the next photo', async ({ member: { page } }) => {
  await dragFingers(page, { from: [360, 420], to: [30, 420] });

  await expect(page.getByText('3 / 3')).toBeVisible();
});

test('a pinch enlarges the photo', async ({ member: { page } }) => {
  await dragFingers(
    page,
    { from: [195, 380], to: [195, 220] },
    { from: [195, 460], to: [195, 620] },
  );

  await expect.poll(() => getViewedWidth(page)).toBeGreaterThan(1.5 * viewportWidth);
});

test('a downward drag closes the viewer', async ({ member: { page } }) => {
  await dragFingers(page, { from: [195, 300], to: [195, 650] });

  await expect(getViewedPhoto(page)).toBeHidden();
});
