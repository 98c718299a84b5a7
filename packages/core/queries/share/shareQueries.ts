import { ITEMS_MAX } from "@packages/domain/share/shareProtocol";
import { eq, exists, getTableColumns, notInArray } from "drizzle-orm";

import { shareChanges, shares } from "../../rows/share/shareTables";
import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { openIn } from "../list/listQueries";

export type LinkStatus = "upToDate" | "waiting" | "paused" | "revoking" | "revoked";
/** `leftOut` counts the open tasks that the link has no room for. */
export type ListLink = { shareId: string; status: LinkStatus; leftOut: number };

const selectShares = (db: Db) =>
  db
    .select({
      ...getTableColumns(shares),
      hasChanges: exists(
        db.select().from(shareChanges).where(eq(shareChanges.shareId, shares.id)),
      ).mapWith(Boolean),
    })
    .from(shares);

/** The links that this phone talks to the server about. */
export const readLiveShares = (db: Db) =>
  selectShares(db).where(notInArray(shares.state, ["paused", "revoked"]));

export async function readListLink(db: Db, listId: string): Promise<ListLink | null> {
  const [share] = await selectShares(db).where(eq(shares.listId, listId));
  if (!share) return null;
  const { id: shareId, state, hasChanges } = share;
  if (state !== "active")
    return { shareId, status: state === "resuming" ? "waiting" : state, leftOut: 0 };
  const leftOut = Math.max(0, (await db.$count(tasks, openIn(listId))) - ITEMS_MAX);
  return { shareId, status: hasChanges ? "waiting" : "upToDate", leftOut };
}
