import { suggestFromPages } from "@packages/domain/draft/suggestFromPages";
import { isSameDue } from "@packages/domain/due/due";
import { momentAt } from "@packages/domain/time/timeZone";
import { and, eq, isNull, notExists } from "drizzle-orm";

import { setPayment } from "../../commands/payment/paymentCommands";
import { type TaskDetail, readTaskDetail } from "../../queries/task/taskDetailQuery";
import { attachments } from "../../rows/attachment/attachmentTables";
import { dropDateOffer, noteSender } from "../../rows/reading/readingRows";
import { dateOffers, owedReadings } from "../../rows/reading/readingTables";
import type { Db } from "../../store/store";
import type { Core } from "../core";
import { followPages } from "../payment/followPages";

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

const wordsOf = ({ pages }: TaskDetail) =>
  pages.map(({ id, ocrText }) => `${id} ${ocrText}`).join();

/** Searches the pages that the task got `since` then, for its payment too. */
async function offerDate(core: Core, offer: typeof dateOffers.$inferSelect): Promise<void> {
  const { ports, store } = core;
  const { taskId, since } = offer;
  // Outside the transaction, since a long letter would keep every screen waiting.
  const read = await store.read((db) => readTaskDetail(db, taskId));
  if (!read) return;
  const addedAt = momentAt(since, ports.clock.timeZone());
  const { found, ...suggestion } = await suggestFromPages(read.pages, addedAt, ports.region().tag);
  const changePayment = await followPages(core, read, suggestion, addedAt);

  const isOutdated = await store.write(async (tx) => {
    const task = await readTaskDetail(tx.db, taskId);
    if (!task) return false;
    if (wordsOf(task) !== wordsOf(read)) return true;
    const payment = changePayment(task.payment);
    const isChanged = JSON.stringify(payment) !== JSON.stringify(task.payment);
    if (isChanged && task.status === "open" && task.pages.length > 0)
      await setPayment(tx, taskId, payment);
    await noteSender(tx, taskId, suggestion.document?.sender);
    if (!found || isSameDue(found.due, task.due)) await dropDateOffer(tx, taskId);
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
