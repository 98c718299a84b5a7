import { isSameDue } from "@packages/domain/due/due";
import { and, eq, isNull, notExists } from "drizzle-orm";

import { suggestFromPages } from "../../queries/reading/suggestFromPages";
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

/** A date that is read after Save is offered, and never set: the person did not see it. */
export async function offerFoundDates(core: Core): Promise<void> {
  const { ports, store } = core;
  for (const offer of await store.read(readReadyOffers)) {
    const { taskId, since } = offer;
    await completePayment(core, taskId, since);
    await store.write(async (tx) => {
      const [task, { found, document }] = await Promise.all([
        findTask(tx.db, taskId),
        suggestFromPages(tx.db, offer, tx.now.zone, ports.region().tag),
      ]);
      await noteSender(tx, taskId, document?.sender);
      if (!found || isSameDue(found.due, task?.due ?? null)) return dropDateOffer(tx, taskId);
      await tx.db.update(dateOffers).set({ due: found.due }).where(eq(dateOffers.taskId, taskId));
    });
  }
}
