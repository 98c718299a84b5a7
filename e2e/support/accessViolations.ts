import type { Page } from "@playwright/test";
import axeCore from "axe-core";

declare const axe: typeof axeCore;

/** What axe finds on the whole page. It stays loaded, which makes each further look quicker. */
export async function accessViolations(page: Page) {
  if (await page.evaluate(() => !("axe" in window))) await page.evaluate(axeCore.source);
  return page.evaluate(async () => (await axe.run({ resultTypes: ["violations"] })).violations);
}
