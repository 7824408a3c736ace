import axe from 'axe-core';
import type { Frame } from 'playwright-core';

/** One line for each element of `frame` that has a serious or critical axe-core finding. */
export async function findSeriousViolations(frame: Frame): Promise<string[]> {
  if (!(await frame.evaluate('Boolean(window.axe)'))) await frame.evaluate(axe.source);
  const { violations } = await frame.evaluate<axe.AxeResults>(
    "axe.run({ iframes: false, resultTypes: ['violations'] })",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
