import type { BrowserContextOptions } from '@playwright/test';
import { endpoints } from '../endpoints/nodeEndpoints';
import { SIGN_IN_PARAMETER } from '../testLogins/testLogins';

export const VIEWPORTS = {
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  narrow: { width: 320, height: 568 },
  /** Shows what large text pushes below the fold of `narrow`. */
  tall: { width: 320, height: 1460 },
  tablet: { width: 1180, height: 820 },
};

export const DEFAULT_CONTEXT_OPTIONS: BrowserContextOptions = {
  baseURL: endpoints.appUrl,
  viewport: VIEWPORTS.portrait,
  colorScheme: 'light',
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

/** Returns the URL that opens the app at `path`, signed in as `member` if one is given. */
export function getAppUrl(member: { id: string } | null, path = '/'): string {
  const url = new URL(path, endpoints.appUrl);
  if (member) url.searchParams.set(SIGN_IN_PARAMETER, member.id);
  return url.href;
}
