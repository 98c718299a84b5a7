import { watchedRegions } from "../place/placeTables";
import { purchases } from "../pro/proTables";
import { restoreShares } from "../share/restoreShares";
import { readShares } from "../share/shareRows";
import type { Db, Tx } from "../store/store";

/** Edits the backup's database just before it replaces the phone's, which it may read. */
type RestoreStep = (backup: Tx, phone: Db) => Promise<void>;

/** Pro belongs to the store account, so a file neither grants it nor takes it away. */
const keepPurchase: RestoreStep = async ({ db }, phone) => {
  await db.delete(purchases);
  for (const purchase of await phone.select().from(purchases))
    await db.insert(purchases).values(purchase);
};

/** Where another phone once was must not fire a place reminder on this one. */
const forgetRegions: RestoreStep = async ({ db }) => void (await db.delete(watchedRegions));

/** Every table comes back as it was saved, except for what these carry over or reset. */
export const RESTORE_STEPS: RestoreStep[] = [
  keepPurchase,
  forgetRegions,
  async (backup, phone) => restoreShares(backup, await readShares(phone)),
];
