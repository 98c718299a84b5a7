import { dueKindOf } from "@packages/domain/draft/dueKind";
import { suggestFromPages } from "@packages/domain/draft/suggestFromPages";
import { momentAt } from "@packages/domain/time/timeZone";
import { eq } from "drizzle-orm";

import { readPages } from "../../queries/page/pageQueries";
import { dropDateOffer } from "../../rows/reading/readingRows";
import { dateOffers } from "../../rows/reading/readingTables";
import { requireTask } from "../../rows/task/taskRows";
import type { Tx } from "../../store/store";
import { giveDocumentReminders } from "../reminder/giveDefaultReminders";
import { editTask } from "../task/editTask";

/** The date brings what it would have brought before Save: its repeat, and a document's reminders. */
export async function acceptDateOffer(tx: Tx, taskId: string, locale: string): Promise<void> {
  const [offer] = await tx.db.select().from(dateOffers).where(eq(dateOffers.taskId, taskId));
  if (!offer?.due) return;
  const task = await requireTask(tx.db, taskId);
  const pages = await readPages(tx.db, { taskId });
  const addedAt = momentAt(offer.since, tx.now.zone);
  const { found, document } = await suggestFromPages(pages, addedAt, locale);
  const repeatRule = !task.repeatRule && found?.repeatRule;
  await dropDateOffer(tx, taskId);
  await editTask(tx, taskId, { due: offer.due, ...(repeatRule && { repeatRule }) });
  const kind = dueKindOf(document);
  if (kind) await giveDocumentReminders(tx, taskId, kind);
}
