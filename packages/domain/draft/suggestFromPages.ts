import { type Page, textOfPage } from "../attachment/page";
import { findSuggestion } from "../suggestion/suggestTask";
import { withPauses } from "../time/pausable";
import type { Moment } from "../time/timeZone";

/** What a task's pages said when the newest were added. A date counts only if it is on one of those. */
export async function suggestFromPages(pages: Page[], addedAt: Moment, locale: string) {
  const context = { now: addedAt, locale };
  const suggestion = await withPauses(findSuggestion(pages.map(textOfPage), context));
  const { due } = suggestion;
  const isNew = due && (pages[due.page]?.createdAt ?? 0) >= addedAt.instant;
  return { ...suggestion, found: isNew ? due : null };
}
