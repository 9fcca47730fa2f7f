import { EventEmitter, once } from 'node:events';
import { serverUrl } from './addresses';
import { captureScreen } from './captureScreen';
import { expect, type Member } from './fixtures';

/**
 * Captures `<name>-loading`, `<name>-error` and `<name>-offline-unsaved` of the screen that
 * `openScreen` opens. `pathPattern` matches the path of the request that loads its content.
 */
export async function captureQueryStates(
  { page, context }: Member,
  name: string,
  pathPattern: RegExp,
  openScreen: () => Promise<unknown>,
): Promise<void> {
  const loading = new EventEmitter();
  const captured = once(loading, 'captured');
  await page.route(
    (url) => url.origin === serverUrl && pathPattern.test(url.pathname),
    async (route) => {
      await captured;
      await route.abort();
    },
  );

  await openScreen();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  loading.emit('captured');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, `${name}-offline-unsaved`);
}
