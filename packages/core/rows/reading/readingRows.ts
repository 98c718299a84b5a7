import { foldText } from "@packages/domain/search/foldText";
import type { Instant } from "@packages/domain/time/wallTime";
import { eq } from "drizzle-orm";

import type { Tx } from "../../store/store";
import { dateOffers, owedReadings, senders } from "./readingTables";

export async function oweReading({ db }: Tx, filePath: string): Promise<void> {
  await db.insert(owedReadings).values({ filePath }).onConflictDoNothing();
}

/** Has the pages that the task got `since` then searched for a date, once all are read. */
export async function oweDateOffer({ db }: Tx, taskId: string, since: Instant): Promise<void> {
  await db
    .insert(dateOffers)
    .values({ taskId, since })
    .onConflictDoUpdate({ target: dateOffers.taskId, set: { due: null } });
}

/** For when the page that had the date may be gone. */
export async function reconsiderDateOffer({ db }: Tx, taskId: string): Promise<void> {
  await db.update(dateOffers).set({ due: null }).where(eq(dateOffers.taskId, taskId));
}

export async function dropDateOffer({ db }: Tx, taskId: string): Promise<void> {
  await db.delete(dateOffers).where(eq(dateOffers.taskId, taskId));
}

export async function noteSender({ db }: Tx, taskId: string, sender?: string | null) {
  if (sender)
    await db
      .insert(senders)
      .values({ taskId, name: foldText(sender) })
      .onConflictDoNothing();
}
