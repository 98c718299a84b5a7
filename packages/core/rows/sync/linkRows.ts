import { type Link, type Linked, asUnlinked, newLink } from "@packages/domain/sync/link";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import { mapInTurns } from "@packages/domain/time/giveWay";
import type { WallDate } from "@packages/domain/time/wallTime";
import {
  type SQL,
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  isNull,
  ne,
  or,
  sql,
} from "drizzle-orm";

import { asOneColumn } from "../../store/asOneColumn";
import { readInBatches } from "../../store/batches";
import { insertRows } from "../../store/insertRows";
import { isAmong } from "../../store/isAmong";
import type { Db, Tx } from "../../store/store";
import { readSetting } from "../settings/setting";
import { clearEventMinutes } from "../task/taskRows";
import { tasks } from "../task/taskTables";
import { syncSettings } from "./syncSettings";
import { syncLinks } from "./syncTables";
import { PACKED_TASK } from "./syncTasks";

export const taskIdsOf = (links: Link[]): string[] => links.map((link) => link.taskId);

export const PACKED_LINK = asOneColumn<Link>(getTableColumns(syncLinks));

export async function readLinks(db: Db, kind: SyncKind, condition?: SQL): Promise<Linked[]> {
  const rows = await db
    .select({ link: PACKED_LINK.column, task: PACKED_TASK.column })
    .from(syncLinks)
    .leftJoin(tasks, eq(tasks.id, syncLinks.taskId))
    .where(and(eq(syncLinks.kind, kind), condition))
    .values();
  return mapInTurns(rows, (cells) => {
    const task = PACKED_TASK.unpack(cells[1]);
    return { link: PACKED_LINK.unpack(cells[0]), task: task.id ? task : null };
  });
}

export function readWatchedLinks(db: Db, kind: SyncKind, today: WallDate): Promise<Linked[]> {
  const { restsFrom, taskUpdatedAt } = syncLinks;
  const isWatched = or(isNull(restsFrom), gt(restsFrom, today), ne(taskUpdatedAt, tasks.updatedAt));
  return readLinks(db, kind, isWatched);
}

export const readLinksBy = (
  db: Db,
  kind: SyncKind,
  column: "itemId" | "taskId" | "itemCreatedAt",
  keys: (string | number)[],
) => readInBatches(keys, (batch) => readLinks(db, kind, inArray(sql`${syncLinks[column]}`, batch)));

const EVERY_COLUMN = Object.fromEntries(
  Object.entries(getTableColumns(syncLinks)).map(([field, { name }]) => [
    field,
    sql`excluded.${sql.identifier(name)}`,
  ]),
);

export const saveLinks = ({ db }: Tx, links: Link[]): Promise<void> =>
  insertRows(db, syncLinks, links, {
    target: [syncLinks.taskId, syncLinks.kind],
    set: EVERY_COLUMN,
  });

/** The next sync looks at these links, also if they were resting. */
export const setLinkStates = (tx: Tx, links: Link[], state: Link["state"]): Promise<void> =>
  saveLinks(
    tx,
    links.map((link) => ({ ...link, state, restsFrom: null })),
  );

/** A task whose event is gone is an ordinary task, which can be overdue. */
async function endEvents(db: Db, links: Link[]): Promise<void> {
  const events = links.filter((link) => link.kind === "calendar" && link.origin === "system");
  await clearEventMinutes(db, taskIdsOf(events));
}

/** The next sync takes what is left of each pair for something new. */
export async function forgetLinks({ db }: Tx, links: Link[]): Promise<void> {
  await endEvents(db, links);
  for (const { taskId, kind } of links)
    await db.delete(syncLinks).where(and(eq(syncLinks.taskId, taskId), eq(syncLinks.kind, kind)));
}

/** The tasks stay without an item, and are not written again. */
export async function unlinkTasks(tx: Tx, links: Link[]): Promise<void> {
  await endEvents(tx.db, links);
  await saveLinks(
    tx,
    links.map((link) => asUnlinked(link, tx.now.date)),
  );
}

/**
 * The items are gone. A task that is restored after this is written anew, unless that would put
 * the user's own event into another calendar than it came from.
 */
export async function endLinks(tx: Tx, links: Link[]): Promise<void> {
  await forgetLinks(tx, links);
  const { writeId } = await readSetting(tx.db, syncSettings.calendar);
  const fromElsewhere = links.filter(
    (link) => link.kind === "calendar" && link.origin === "system" && link.collectionId !== writeId,
  );
  await unlinkTasks(
    tx,
    fromElsewhere.map(({ kind, taskId, origin }) => newLink(kind, taskId, origin)),
  );
}

/** For tasks that go with their list, or many at once. Their items go only after a question. */
export async function noteDeletedInBulk({ db }: Tx, deleted: { id: string }[]): Promise<void> {
  const ids = deleted.map(({ id }) => id);
  if (ids.length > 0)
    await db
      .update(syncLinks)
      .set({ state: "deletedInBulk" })
      .where(and(isAmong(syncLinks.taskId, ids), eq(syncLinks.state, "linked")));
}

/** For tasks whose making is undone. What the app wrote for them goes without a question. */
export async function takeBackItems({ db }: Tx, taken: { id: string }[]): Promise<void> {
  const ids = taken.map(({ id }) => id);
  const isTheApps = and(eq(syncLinks.origin, "app"), isNotNull(syncLinks.stamp));
  await db
    .update(syncLinks)
    .set({ state: "removing", restsFrom: null })
    .where(and(isAmong(syncLinks.taskId, ids), eq(syncLinks.state, "linked"), isTheApps));
}
