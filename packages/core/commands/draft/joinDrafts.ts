import { readDraftPages } from "../../queries/page/pageQueries";
import { forgetDraft } from "../../rows/draft/keptDrafts";
import type { Tx } from "../../store/store";
import { changePages } from "../page/changePages";

/** Gives a draft the pages of another that came with it, and has not been opened. */
export async function joinDrafts(tx: Tx, draftId: string, otherId: string): Promise<void> {
  const others = await readDraftPages(tx.db, otherId);
  await forgetDraft(tx, otherId);
  await changePages(tx, { draftId }, (pages) => [...pages, ...others]);
}
