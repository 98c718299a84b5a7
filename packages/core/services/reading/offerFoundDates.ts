import type { Page } from "@packages/domain/attachment/page";
import { suggestFromPages } from "@packages/domain/draft/suggestFromPages";
import { isSameDue } from "@packages/domain/due/due";
import { momentAt } from "@packages/domain/time/timeZone";
import { and, eq, isNull, notExists } from "drizzle-orm";

import { readPages } from "../../queries/page/pageQueries";
import { attachments } from "../../rows/attachment/attachmentTables";
import { dropDateOffer, noteSender } from "../../rows/reading/readingRows";
import { dateOffers, owedReadings } from "../../rows/reading/readingTables";
import { findTask } from "../../rows/task/taskRows";
import type { Db } from "../../store/store";
import type { Core } from "../core";
import { completePayment } from "../payment/readPayment";

function readReadyOffers(db: Db) {
  const unreadPages = db
    .select({ id: attachments.id })
    .from(attachments)
    .innerJoin(owedReadings, eq(owedReadings.filePath, attachments.filePath))
    .where(eq(attachments.taskId, dateOffers.taskId));
  return db
    .select()
    .from(dateOffers)
    .where(and(isNull(dateOffers.due), notExists(unreadPages)));
}

const wordsOf = (pages: Page[]) => pages.map(({ id, ocrText }) => `${id} ${ocrText}`).join();

async function offerDate(core: Core, offer: typeof dateOffers.$inferSelect): Promise<void> {
  const { ports, store } = core;
  const { taskId, since } = offer;
  await completePayment(core, taskId, since);
  // Outside the transaction, since a long letter would keep every screen waiting.
  const pages = await store.read((db) => readPages(db, { taskId }));
  const addedAt = momentAt(since, ports.clock.timeZone());
  const { found, document } = await suggestFromPages(pages, addedAt, ports.region().tag);
  const isOutdated = await store.write(async (tx) => {
    if (wordsOf(await readPages(tx.db, { taskId })) !== wordsOf(pages)) return true;
    const task = await findTask(tx.db, taskId);
    await noteSender(tx, taskId, document?.sender);
    if (!found || isSameDue(found.due, task?.due ?? null)) await dropDateOffer(tx, taskId);
    else
      await tx.db.update(dateOffers).set({ due: found.due }).where(eq(dateOffers.taskId, taskId));
    return false;
  });
  if (isOutdated) await offerDate(core, offer);
}

/** A date that is read after Save is offered, and never set: the person did not see it. */
export async function offerFoundDates(core: Core): Promise<void> {
  for (const offer of await core.store.read(readReadyOffers)) await offerDate(core, offer);
}
