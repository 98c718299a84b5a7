import { foldText } from "@packages/domain/search/foldText";
import { eq } from "drizzle-orm";

import type { Tx } from "../../store/store";
import { dateOffers, owedReadings, senders } from "./readingTables";

export async function oweReading({ db }: Tx, filePath: string): Promise<void> {
  await db.insert(owedReadings).values({ filePath }).onConflictDoNothing();
}

/** Has the task's pages searched for a date, once all of them are read. */
export async function oweDateOffer({ db, now }: Tx, taskId: string): Promise<void> {
  await db
    .insert(dateOffers)
    .values({ taskId, since: now.instant })
    .onConflictDoUpdate({ target: dateOffers.taskId, set: { due: null } });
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
