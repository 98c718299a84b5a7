import { inArray } from "drizzle-orm";

import { type Share, shares } from "../../rows/share/shareTables";
import type { Db } from "../../store/store";

/**
 * Prepares a backup's database to replace the phone's, whose links were `phoneShares`. Its links
 * wait for the owner, since another phone may be serving them, and no link is left without an owner.
 */
export async function restoreShares({ db }: { db: Db }, phoneShares: Share[]): Promise<void> {
  await db
    .update(shares)
    .set({ state: "paused" })
    .where(inArray(shares.state, ["active", "resuming"]));

  for (const { id, secret, state } of phoneShares) {
    const revoke = db.insert(shares).values({ id, secret, state: "revoking" });
    await (state === "revoking"
      ? revoke.onConflictDoUpdate({ target: shares.id, set: { state: "revoking" } })
      : revoke.onConflictDoNothing());
  }
}
