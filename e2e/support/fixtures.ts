import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';
import { previewUrl } from './addresses';
import { type ApiUser, createUser } from './users';

/** A signed-in user with a phone of their own. */
export interface Member extends ApiUser {
  page: Page;
  context: BrowserContext;
}

interface OpenAppOptions extends BrowserContextOptions {
  /** The route of a link that launches the app, such as `/topics/<id>`. */
  route?: string;
  /** Runs before the app loads, for `page.route` and `page.addInitScript`. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  /** Console errors that do not fail the test. Push a pattern to expect another. */
  expectedErrors: RegExp[];
  watchErrors: (context: BrowserContext) => void;
  /** Opens the app, signed in as `user`, in a new browser context. */
  openApp: (user: ApiUser, options?: OpenAppOptions) => Promise<Member>;
  /** Registers a new user and opens the app as them. */
  createMember: (displayName?: string, options?: OpenAppOptions) => Promise<Member>;
  member: Member;
}

const failedRequestPatterns = [
  /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/,
  /^WebSocket connection to .* failed/,
];

function createStorageState({ token, user }: ApiUser) {
  const localStorage = [
    { name: 'keychain/token', value: token },
    { name: 'session/account', value: JSON.stringify(user) },
  ];
  return { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
}

/** Opens `route` as a floodlight:// link does: above the current screen, without a restart. */
export async function openLink(page: Page, route: string): Promise<void> {
  await page.goto(`/#${route}`);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) }).click();
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  expectedErrors: ({}, use) => use([...failedRequestPatterns]),

  watchErrors: async ({ expectedErrors }, use) => {
    const errors: string[] = [];
    await use((context) => {
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error') {
          errors.push(`${message.text()} (${message.location().url})`);
        }
      });
    });
    const actual = errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error)));
    expect(actual, 'unexpected console errors and page errors').toEqual([]);
  },

  context: async ({ context, watchErrors }, use) => {
    watchErrors(context);
    await use(context);
  },

  openApp: async ({ browser, watchErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (user, { route, beforeLoad, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        storageState: createStorageState(user),
        ...contextOptions,
      });
      contexts.push(context);
      watchErrors(context);
      const page = await context.newPage();
      await beforeLoad?.(page);
      await page.goto(route ? `/#${route}` : '/');
      return { ...user, page, context };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  createMember: ({ openApp }, use) =>
    use(async (displayName, options) => openApp(await createUser(displayName), options)),

  member: async ({ createMember }, use) => use(await createMember()),
});

export { expect };
