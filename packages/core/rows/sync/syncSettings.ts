import type { AppSide } from "@packages/domain/sync/sides";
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

/** Where a yes to each sort of question is kept. */
export const CONFIRMATIONS = {
  itemDeleted: { app: "mayDeleteTasks", user: "mayDeleteImportedTasks" },
  taskDeleted: { app: "mayDeleteItems", user: "mayDeleteUsersItems" },
} as const;

export const confirmationsOf = (state: Partial<SyncState>): AppSide["confirmed"] => ({
  itemDeleted: { app: !!state.mayDeleteTasks, user: !!state.mayDeleteImportedTasks },
  taskDeleted: { app: !!state.mayDeleteItems, user: !!state.mayDeleteUsersItems },
});

/** What is deleted while sync stands still was not meant for the other side, so it asks again. */
export const ASK_AGAIN = {
  mayDeleteTasks: false,
  mayDeleteImportedTasks: false,
  mayDeleteItems: false,
  mayDeleteUsersItems: false,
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
