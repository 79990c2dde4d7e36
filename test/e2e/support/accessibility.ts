import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

/** Fails on any WCAG 2.1 A or AA violation that axe finds on the current screen. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const findViolations = () =>
    page.evaluate(async () => {
      const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
        runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"],
      });
      return violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`),
      );
    });
  // Polled, because contrast is briefly low during a transition.
  await expect.poll(findViolations, { timeout: 20_000 }).toEqual([]);
}
