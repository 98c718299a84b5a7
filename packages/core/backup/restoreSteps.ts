import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import { drafts } from "../draft/draftTables";
import { recordings } from "../memo/memoTables";
import { watchedRegions } from "../place/placeTables";
import { purchases } from "../pro/proTables";
import { restoreShares } from "../share/restoreShares";
import { readShares } from "../share/shareRows";
import type { Db, Tx } from "../store/store";
import { restoreSync } from "../sync/restoreSync";
import { unsavedWork } from "../unsaved/unsavedTables";

/** Edits the backup's database just before it replaces the phone's, which it may read. */
type RestoreStep = (backup: Tx, phone: Db) => Promise<unknown>;

const keepPhones =
  (table: SQLiteTable): RestoreStep =>
  async ({ db }, phone) => {
    await db.delete(table);
    for (const row of await phone.select().from(table)) await db.insert(table).values(row);
  };

/** Every table comes back as it was saved, except for what these carry over or reset. */
export const RESTORE_STEPS: RestoreStep[] = [
  // Pro belongs to the store account, so a file neither grants it nor takes it away.
  keepPhones(purchases),
  // What is on no task yet exists only on the phone where it was begun.
  keepPhones(recordings),
  keepPhones(drafts),
  keepPhones(unsavedWork),
  // Where a phone once was must not fire a place reminder now.
  async ({ db }) => db.delete(watchedRegions),
  async (backup, phone) => restoreShares(backup, await readShares(phone)),
  restoreSync,
];
