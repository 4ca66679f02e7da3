import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** An avatar's initials replace a photo, but axe counts them as part of a control's label. */
function setInitialsVisibility(page: Page, visibility: '' | 'hidden') {
  return page.getByTestId('initials').evaluateAll((elements, value) => {
    for (const element of elements) element.style.visibility = value;
  }, visibility);
}

/** Fails the test, without stopping it, on a serious or critical axe finding in `page`. */
export async function expectAccessible(page: Page, label = 'page') {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  await setInitialsVisibility(page, 'hidden');
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run({ resultTypes: ['violations'], iframes: false }).then((results) => results.violations)`,
  );
  await setInitialsVisibility(page, '');
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) => `${id} (${nodes.length}×): ${nodes[0]?.failureSummary} ${nodes[0]?.html}`,
    );
  expect.soft(findings, `axe findings in ${label}`).toEqual([]);
}
