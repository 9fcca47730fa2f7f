import { previewUrl } from './addresses';
import type { Member } from './fixtures';

/** Restarts the app with no network. The bundle still loads, since a phone has it installed. */
export async function restartOffline({ page, context }: Member): Promise<void> {
  // A fulfilled page has no loopback address, so it needs this permission to call the server.
  await context.grantPermissions(['local-network-access'], { origin: previewUrl });
  await context.setOffline(true);
  await page.route(`${previewUrl}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}
