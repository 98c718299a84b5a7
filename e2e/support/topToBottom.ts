import type { Locator } from "@playwright/test";

/** The labels or texts of rows as they stand on screen. A recycling list's document order differs. */
export const topToBottom = (rows: Locator): Promise<string[]> =>
  rows.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((element) => element.ariaLabel ?? element.textContent ?? ""),
  );
