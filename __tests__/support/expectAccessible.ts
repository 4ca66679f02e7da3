import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails the test, without stopping it, on a serious or critical axe finding in `page`. */
export async function expectAccessible(page: Page, label = 'page') {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run({ resultTypes: ['violations'], iframes: false }).then((results) => results.violations)`,
  );
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) => `${id} (${nodes.length}×): ${nodes[0]?.failureSummary} ${nodes[0]?.html}`,
    );
  expect.soft(findings, `axe findings in ${label}`).toEqual([]);
}
