import { type SyncChoice, syncChoiceSchema } from "@packages/domain/sync/syncChoice";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import { eq, ne } from "drizzle-orm";

import type { Db, Tx } from "../../store/store";
import { defineSetting } from "../settings/setting";
import { type SyncState, syncStates } from "./syncTables";

export const NO_SYNC: SyncChoice = { isOn: false, readIds: [], writeId: null };

export const syncSettings = {
  calendar: defineSetting("calendarSync", () => syncChoiceSchema, NO_SYNC),
  reminders: defineSetting("remindersSync", () => syncChoiceSchema, NO_SYNC),
};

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
