import { inArray, ne } from "drizzle-orm";

import { seqServedHere } from "../../rows/share/shareRows";
import { type Share, shares } from "../../rows/share/shareTables";
import type { Db } from "../../store/store";

/**
 * Prepares a backup's database to replace the phone's, whose links were `phoneShares`. Its links
 * wait for the owner, since another phone may be serving them. A link that the backup lacks ends
 * if this phone serves it, since nobody else could revoke it.
 */
export async function restoreShares({ db }: { db: Db }, phoneShares: Share[]): Promise<void> {
  await db
    .update(shares)
    .set({ state: "paused" })
    .where(inArray(shares.state, ["active", "resuming"]));
  // That speaks of the phone that made the backup.
  await db.update(shares).set({ seqBeforeRestore: null }).where(ne(shares.state, "revoking"));

  for (const share of phoneShares) {
    const { id, secret, state } = share;
    const seqBeforeRestore = seqServedHere(share);
    if (seqBeforeRestore === null && state !== "revoking") continue;
    await db
      .insert(shares)
      .values({ id, secret, state: "revoking", seqBeforeRestore })
      .onConflictDoUpdate({
        target: shares.id,
        set: { seqBeforeRestore, state: state === "revoking" ? state : undefined },
      });
  }
}
