import { dueToText } from "@packages/domain/due/due";
import { isRecentCheck } from "@packages/domain/share/lastCheck";
import { ITEMS_MAX } from "@packages/domain/share/shareProtocol";
import type { Moment } from "@packages/domain/time/timeZone";
import { type Instant, type WallClock, addDays } from "@packages/domain/time/wallTime";
import { and, eq, exists, getTableColumns, notInArray, sql } from "drizzle-orm";

import { readLists } from "../../rows/list/listRows";
import { readShares, seqServedHere } from "../../rows/share/shareRows";
import { shareChanges, shares } from "../../rows/share/shareTables";
import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";
import { toDoIn } from "../list/listQueries";
import { wasSkipped } from "../repeat/wasSkipped";

export type LinkStatus = "upToDate" | "unchecked" | "waiting" | "paused" | "revoking" | "revoked";
/** `leftOut` counts the open tasks that the link has no room for. */
export type ListLink = {
  shareId: string;
  status: LinkStatus;
  checkedAt: Instant | null;
  leftOut: number;
};

const isLaterDose = sql`coalesce(substr(${tasks.due}, 12) > json_extract(${tasks.repeatRule}, '$.times[0]'), 0)`;

/**
 * The open tasks that a link shows. A repeat's successor waits for its day, or the item that was just
 * ticked would seem to be open again, and so does a repeat that was skipped. A day's later dose waits
 * for its time, as does one that follows another on the same day.
 */
export const toDoOnLink = (listId: string, now: WallClock) =>
  and(
    toDoIn(listId, now.date),
    sql`(${tasks.due} is null or ${tasks.due} <= ${dueToText(now)}
      or (${tasks.seriesPosition} = 1 and (${tasks.repeatRule} is null or not ${wasSkipped}))
      or (${tasks.due} < ${addDays(now.date, 1)} and not ${isLaterDose} and not exists (
        select 1 from ${tasks} earlier
        where earlier.series_id = ${tasks}.series_id
          and earlier.series_position = ${tasks}.series_position - 1
          and earlier.due_at >= ${now.date})))`,
  );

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

export async function readListLink(db: Db, listId: string, now: Moment): Promise<ListLink | null> {
  const [share] = await selectShares(db).where(eq(shares.listId, listId));
  if (!share) return null;
  const { id: shareId, state, checkedAt, hasChanges } = share;
  if (state !== "active")
    return { shareId, status: state === "resuming" ? "waiting" : state, checkedAt, leftOut: 0 };
  const leftOut = Math.max(0, (await db.$count(tasks, toDoOnLink(listId, now))) - ITEMS_MAX);
  const whenAllIsSent = isRecentCheck(checkedAt, now.instant) ? "upToDate" : "unchecked";
  return { shareId, status: hasChanges ? "waiting" : whenAllIsSent, checkedAt, leftOut };
}

const readWorkingShares = async (db: Db) =>
  (await readShares(db)).filter(({ state }) => state !== "revoking" && state !== "revoked");

/** The lists whose titles a link shows, or will once it is resumed. */
export const readSharedListIds = async (db: Db): Promise<string[]> =>
  (await readWorkingShares(db)).flatMap(({ listId }) => listId ?? []);

/** The lists whose links end if a backup is restored that has only the links `shareIds`. */
export async function readListsLosingLinks(db: Db, shareIds: string[]) {
  const ending = (await readWorkingShares(db)).filter(
    (share) => !shareIds.includes(share.id) && seqServedHere(share) !== null,
  );
  return (await readLists(db)).filter(({ id }) => ending.some(({ listId }) => listId === id));
}
