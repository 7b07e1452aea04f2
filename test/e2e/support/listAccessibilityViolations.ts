import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** The serious and critical findings of axe on what the page shows now, one line each. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const violations: axe.Result[] = await page.evaluate(
    'axe.run({ iframes: false, resultTypes: ["violations"] }).then((results) => results.violations)',
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}
