import type { Locator, Page } from '@playwright/test';

/** Locates the button in `scope` whose whole name is `name`, or matches it as a pattern. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}
