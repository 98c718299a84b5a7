import type { SyncKind } from "@packages/domain/sync/systemItem";
import { eq, ne } from "drizzle-orm";
import { z } from "zod";

import type { Db, Tx } from "../../store/store";
import { defineSetting } from "../settings/setting";
import { type SyncState, syncStates } from "./syncTables";

const choiceSchema = z.object({
  isOn: z.boolean(),
  /** The collections whose items become tasks. */
  readIds: z.array(z.string()),
  /** The collection that tasks are written to. */
  writeId: z.string().nullable(),
});

export type SyncChoice = z.infer<typeof choiceSchema>;

export const NO_SYNC: SyncChoice = { isOn: false, readIds: [], writeId: null };

export const syncSettings = {
  calendar: defineSetting("calendarSync", () => choiceSchema, NO_SYNC),
  reminders: defineSetting("remindersSync", () => choiceSchema, NO_SYNC),
};

export const chosenIds = ({ readIds, writeId }: SyncChoice): string[] => [
  ...new Set(writeId ? [...readIds, writeId] : readIds),
];

/** What is deleted while sync stands still was not meant for the other side, so it asks again. */
export const ASK_AGAIN = { mayDeleteTasks: false, mayDeleteItems: false };

/** A task that comes back from one store may have an item in the other that is not listed. */
export async function searchOtherStoreAgain({ db }: Tx, kind: SyncKind): Promise<void> {
  await db.update(syncStates).set({ knowsItems: false }).where(ne(syncStates.kind, kind));
}

export async function readSyncState(db: Db, kind: SyncKind): Promise<Partial<SyncState>> {
  const [state] = await db.select().from(syncStates).where(eq(syncStates.kind, kind));
  return state ?? {};
}

export async function updateSyncState({ db }: Tx, kind: SyncKind, patch: Partial<SyncState>) {
  await db
    .insert(syncStates)
    .values({ kind, ...patch })
    .onConflictDoUpdate({ target: syncStates.kind, set: patch });
}
