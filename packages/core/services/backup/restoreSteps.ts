import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import { restoreSweepState } from "../../commands/rescue/foundCommands";
import { restoreShares } from "../../commands/share/restoreShares";
import { draftPages, drafts } from "../../rows/draft/draftTables";
import { recordings } from "../../rows/memo/memoTables";
import { watchedGeofences } from "../../rows/place/placeTables";
import { purchases } from "../../rows/pro/proTables";
import { oweReading } from "../../rows/reading/readingRows";
import { owedReadings } from "../../rows/reading/readingTables";
import { readShares } from "../../rows/share/shareRows";
import { unsavedWork } from "../../rows/unsaved/unsavedTables";
import type { Db, Tx } from "../../store/store";
import { restoreSync } from "../sync/restoreSync";

/** Edits the backup's database just before it replaces the phone's, which it may read. */
type RestoreStep = (backup: Tx, phone: Db) => Promise<unknown>;

const keepCurrentRows =
  (table: SQLiteTable): RestoreStep =>
  async ({ db }, phone) => {
    await db.delete(table);
    for (const row of await phone.select().from(table)) await db.insert(table).values(row);
  };

/** Every table comes back as it was saved, except for what these carry over or reset. */
export const RESTORE_STEPS: RestoreStep[] = [
  // Pro belongs to the store account, so a file neither grants it nor takes it away.
  keepCurrentRows(purchases),
  // What is on no task yet exists only on the phone where it was begun.
  keepCurrentRows(recordings),
  keepCurrentRows(drafts),
  keepCurrentRows(draftPages),
  async (backup, phone) => {
    for (const { filePath } of await phone.select().from(owedReadings))
      await oweReading(backup, filePath);
  },
  keepCurrentRows(unsavedWork),
  // The backup's record of where the phone was is out of date, and could fire a place reminder.
  async ({ db }) => db.delete(watchedGeofences),
  async (backup, phone) => restoreShares(backup, await readShares(phone)),
  restoreSync,
  restoreSweepState,
];
