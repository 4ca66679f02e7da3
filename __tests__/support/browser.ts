import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { getAppUrl } from '../../dev/browser/appPage';
import { HIDE_TEST_LOGINS_COOKIE } from '../../dev/testLogins/testLogins';

export { VIEWPORTS } from '../../dev/browser/appPage';
export { expectAccessible } from './expectAccessible';
export { getButton } from './getButton';
export { expect };

type OpenAppOptions = BrowserContextOptions & {
  path?: string;
  /** Runs before the first navigation: for init scripts, routes, the clock or a CDP session. */
  preparePage?: (page: Page) => Promise<unknown>;
};

interface Fixtures {
  /** Opens the app in a new browser context, signed in as `member`, or signed out for null. */
  openApp: (member: { id: string } | null, options?: OpenAppOptions) => Promise<Page>;
  /** Page and console errors fail the test unless they match a pattern that it pushes here. */
  expectedErrors: RegExp[];
}

/** What Chromium and the Firestore SDK log while a context is offline. */
export const OFFLINE_ERROR_PATTERN =
  /net::ERR_(INTERNET_DISCONNECTED|NAME_NOT_RESOLVED)|Could not reach Cloud Firestore backend|status of 400.*Firestore\/(Listen|Write)\/channel/;

/** Chromium logs a count query that is in flight when its member loses access. The app handles it. */
const DENIED_COUNT_PATTERN = /status of 403.*:runAggregationQuery/;

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright parses this pattern for dependencies.
  expectedErrors: ({}, provide) => provide([DENIED_COUNT_PATTERN]),

  openApp: async ({ browser, expectedErrors }, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async (member, { path, preparePage, ...contextOptions } = {}) => {
      // A sheet that animates out would keep the focus from the field that a test fills next.
      const context = await browser.newContext({ reducedMotion: 'reduce', ...contextOptions });
      contexts.push(context);
      context.on('weberror', (event) => errors.push(event.error().stack || String(event.error())));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });
      await context.grantPermissions(['clipboard-read', 'clipboard-write']);
      await context.addCookies([
        { name: HIDE_TEST_LOGINS_COOKIE, value: '1', url: getAppUrl(null) },
      ]);
      const page = await context.newPage();
      await preparePage?.(page);
      await page.goto(getAppUrl(member, path));
      return page;
    });

    const unexpectedErrors = errors.filter(
      (text) => !expectedErrors.some((pattern) => pattern.test(text)),
    );
    if (testInfo.status !== testInfo.expectedStatus) {
      for (const [index, page] of contexts.flatMap((context) => context.pages()).entries()) {
        await page.screenshot({ path: testInfo.outputPath(`page-${index}.png`) });
      }
    }
    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpectedErrors, 'unexpected page or console errors').toEqual([]);
  },
});
