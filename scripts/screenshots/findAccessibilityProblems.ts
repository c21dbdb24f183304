import axe, { type AxeResults } from "axe-core";
import type { Page } from "playwright-core";

/** Returns the serious and critical findings of axe on the phone's screen. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<AxeResults>(`axe.run('[data-testid="phone"]')`);
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(
      ({ id, nodes }) =>
        `axe ${id} (${nodes.length}): ${nodes[0]?.failureSummary} ${nodes[0]?.html}`,
    );
}
