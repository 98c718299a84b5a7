import { importSpan, searchSpans } from "@packages/domain/sync/syncWindow";
import { type SystemItem, itemKey } from "@packages/domain/sync/systemItem";
import { eq, sql } from "drizzle-orm";

import { refusal } from "../refusal";
import type { Db } from "../store/store";
import {
  type Linked,
  readLinksBy,
  readSyncTasks,
  readUnsentTasks,
  readWatchedLinks,
} from "./linkRows";
import { linkKey, newLink } from "./pairs";
import { chosenIds } from "./syncChoice";
import { type SyncRun, isInReach, isWritable, needed } from "./syncRun";
import { type Attempt, syncAttempts } from "./syncTables";

/** Looks everywhere for what the app may have written without a record of it. */
async function searchForMarks(run: SyncRun, attempts: Attempt[]): Promise<SystemItem[]> {
  const unsent = await run.read((db) => readUnsentTasks(db, run.kind, run.now.date));
  const dues = [...unsent, ...attempts.map(({ synced }) => synced.app)].map(({ due }) => due);
  const ids = [...run.collections.keys()].filter((id) => isWritable(run, id));
  return needed(run.system.listMarked(ids, searchSpans(run.now.date, dues)));
}

const isWithinSearch = (run: SyncRun, item: SystemItem) =>
  item.mark !== null && isWritable(run, item.collectionId) && isInReach(run, item);

/** The watched links, the resting ones that `items` name, and a new one for a marked task with none. */
async function readLinks(db: Db, run: SyncRun, items: SystemItem[]): Promise<Linked[]> {
  const watched = await readWatchedLinks(db, run.kind, run.now.date);
  const keys = new Set(watched.flatMap(({ link }) => (link.isStray ? [] : linkKey(link))));
  const unknown = items.filter((item) => !keys.has(itemKey(item)));
  const ids = unknown.map((item) => item.id);
  const marks = unknown.flatMap((item) => item.mark ?? []);
  const [byItem, byTask, markedTasks] = await Promise.all([
    readLinksBy(db, run.kind, "itemId", ids),
    readLinksBy(db, run.kind, "taskId", marks),
    readSyncTasks(db, marks),
  ]);
  const unknownKeys = new Set(unknown.map(itemKey));
  const named = byItem.filter(({ link }) => unknownKeys.has(linkKey(link)));
  const stored = new Map([...watched, ...named, ...byTask].map((each) => [each.link.id, each]));
  const linkedTaskIds = new Set(byTask.map(({ link }) => link.taskId));
  const fresh = [...markedTasks.values()]
    .filter((task) => !linkedTaskIds.has(task.id))
    .map((task) => ({ task, link: newLink(run, task.id, "app", null) }));
  return [...stored.values(), ...fresh];
}

/** Reads both sides, and changes neither. */
export async function gatherSides(run: SyncRun) {
  const { kind, choice, system, collections } = run;
  const attempts = await run.read((db) =>
    db.select().from(syncAttempts).where(eq(syncAttempts.kind, kind)).orderBy(sql`rowid`),
  );
  const ids = chosenIds(choice).filter((id) => collections.has(id));
  const listed = await needed(system.list(ids, importSpan(run.now.date)));
  const isUnsure = !run.state.hasSearched || attempts.length > 0;
  const marked = isUnsure ? await searchForMarks(run, attempts) : [];
  const items = new Map([...listed, ...marked].map((item) => [itemKey(item), item]));
  const links = await run.read((db) => readLinks(db, run, [...items.values()]));

  // A list can be wrongly empty, and an event can have moved, so absence from it proves nothing.
  const unlisted = links
    .map(({ link }) => link)
    .filter((link) => !items.has(linkKey(link)) && collections.has(link.collectionId))
    .filter((link) => link.origin === "app" || choice.readIds.includes(link.collectionId));
  const lookUp = async (id: string) => [id, await needed(system.find(id))] as const;
  const unlistedIds = [...new Set(unlisted.map((link) => link.itemId))];
  const lookedUp = new Map(await Promise.all(unlistedIds.map(lookUp)));
  for (const item of lookedUp.values()) if (item) items.set(itemKey(item), item);

  // An empty search may have missed an item, so what is created now may be a second copy.
  const isBlind = isUnsure && marked.length === 0;
  if (isBlind && [...items.values()].some((item) => isWithinSearch(run, item)))
    throw refusal("sync.failed");
  return { listed, items, links, lookedUp, attempts, isBlind };
}

export type Sides = Awaited<ReturnType<typeof gatherSides>>;
