import { eq } from "drizzle-orm";

import { refusal } from "../../lib/refusal";
import { purchases } from "../../rows/pro/proTables";
import type { Db } from "../../store/store";

export type ProFeature =
  "split" | "sync" | "places" | "focus" | "templates" | "liveToday" | "customise";

/** The one decision behind every gate. */
export const hasPro = async (db: Db): Promise<boolean> =>
  (await db.$count(purchases, eq(purchases.unlocked, true))) > 0;

export async function requirePro(db: Db, feature: ProFeature): Promise<void> {
  if (!(await hasPro(db))) throw refusal("pro.needed", { feature });
}
