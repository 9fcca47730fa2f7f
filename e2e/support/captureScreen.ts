import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';

const outputDirectory = join(__dirname, '../../screenshots');
// The default viewport is last, so that the test continues at that size.
const viewports = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const maxCaptureAttempts = 6;
// These rules concern a browser's keyboard focus, which a phone does not have.
const browserOnlyRules = ['aria-hidden-focus', 'scrollable-region-focusable'];

async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(Array.from(document.images, (image) => image.decode()));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

/** Repeats the screenshot until two in a row are equal, so that no transition is captured. */
async function writeStableScreenshot(page: Page, path: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < maxCaptureAttempts; attempt++) {
    await waitForRender(page);
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(browserOnlyRules)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/** Writes screenshots/<width>x<height>/<name>.png for both phone sizes, and checks it with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    const path = join(outputDirectory, `${viewport.width}x${viewport.height}`, `${name}.png`);
    await writeStableScreenshot(page, path);
  }
  expect.soft(await findAccessibilityViolations(page), `axe violations in ${name}`).toEqual([]);
}
