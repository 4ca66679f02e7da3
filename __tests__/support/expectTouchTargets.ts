import { expect, type Page } from '@playwright/test';
import { sizes } from '../../src/theme/scales';

/** Omits links, which are part of a text, and switches, whose whole row is the target. */
const CONTROL_SELECTOR =
  'button, textarea, input:not([type=checkbox]), [role=button], [role=tab], [role=radio], [role=checkbox], [role=slider]';

/** Fails the test, without stopping it, if a visible control is smaller than a touch target. */
export async function expectTouchTargets(page: Page, label: string) {
  const smallControls = await page.evaluate(
    ({ selector, minSize }) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((control) => control.checkVisibility({ visibilityProperty: true }))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `${ariaLabel ?? textContent} (${offsetWidth} × ${offsetHeight})`,
        ),
    { selector: CONTROL_SELECTOR, minSize: sizes.touchTarget },
  );
  expect.soft(smallControls, `controls under ${sizes.touchTarget} dp in ${label}`).toEqual([]);
}
