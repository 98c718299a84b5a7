import { textOfPage } from "@packages/domain/attachment/page";
import { findSuggestion } from "@packages/domain/suggestion/suggestTask";
import { withPauses } from "@packages/domain/time/pausable";
import { momentAt } from "@packages/domain/time/timeZone";

import type { dateOffers } from "../../rows/reading/readingTables";
import type { Db } from "../../store/store";
import { readPages } from "../page/pageQueries";

/** What a task's pages said when the newest were added. A date counts only if it is on one of those. */
export async function suggestFromPages(
  db: Db,
  { taskId, since }: typeof dateOffers.$inferSelect,
  zone: string,
  locale: string,
) {
  const pages = await readPages(db, { taskId });
  const context = { now: momentAt(since, zone), locale };
  const { due, document } = await withPauses(findSuggestion(pages.map(textOfPage), context));
  return { found: due && (pages[due.page]?.createdAt ?? 0) >= since ? due : null, document };
}
