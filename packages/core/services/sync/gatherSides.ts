import { instanceOf } from "@packages/domain/repeat/instanceIds";
import { importSpan, searchSpans } from "@packages/domain/sync/syncWindow";
import { type SystemItem, itemKey } from "@packages/domain/sync/systemItem";
import { momentAt } from "@packages/domain/time/timeZone";

import { refusal } from "../../lib/refusal";
import {
  type Linked,
  readLinksBy,
  readSyncTasks,
  readUnsentTasks,
  readWatchedLinks,
} from "../../rows/sync/linkRows";
import { chosenIds } from "../../rows/sync/syncChoice";
import type { Link } from "../../rows/sync/syncTables";
import type { Db } from "../../store/store";
import { isLiving, isUnlinked, linkKey, newLink } from "./pairs";
import { type SyncRun, isInReach, isWritable, needed } from "./syncRun";

/** Looks beyond what is listed: far ahead, in the past, and among what is done. */
async function search(run: SyncRun, watched: Linked[]): Promise<SystemItem[]> {
  const unsent = await run.read((db) => readUnsentTasks(db, run.kind, run.now.date));
  const written = watched.flatMap(({ link }) => link.synced?.system ?? []);
  const dues = [...unsent, ...written].map(({ due }) => due);
  const ids = [...run.collections.keys()].filter((id) => isWritable(run, id));
  return needed(run.system.search(ids, searchSpans(run.now.date, dues)));
}

/** A reminder that has just been done gets a last look, for what was added to it with the tick. */
const watchedOn = ({ kind, state, now }: SyncRun) =>
  (kind === "reminders" && state.syncedAt ? momentAt(state.syncedAt, now.zone) : now).date;

const isWithinSearch = (run: SyncRun, item: SystemItem) =>
  item.mark !== null && isWritable(run, item.collectionId) && isInReach(run, item);

const isWorthSearching = ({ kind, stamp, state, isStray }: Link) =>
  (kind === "reminders" || stamp !== null) && state !== "itemDeleted" && !isStray;

/** Adds the resting links that `items` name, and a new one for a marked task that has none. */
async function withNamedLinks(db: Db, run: SyncRun, watched: Linked[], items: SystemItem[]) {
  const keys = new Set(watched.flatMap(({ link }) => (link.isStray ? [] : linkKey(link))));
  const unknown = items.filter((item) => !keys.has(itemKey(item)));
  const ids = unknown.map((item) => item.id);
  const taskIds = unknown.flatMap((item) => item.mark?.taskId ?? []);
  const times = unknown.flatMap((item) => item.createdAt ?? []);
  const [byItem, byTask, byTime, markedTasks] = await Promise.all([
    readLinksBy(db, run.kind, "itemId", ids),
    readLinksBy(db, run.kind, "taskId", taskIds),
    readLinksBy(db, run.kind, "itemCreatedAt", times),
    readSyncTasks(db, taskIds),
  ]);
  const unknownKeys = new Set(unknown.map(itemKey));
  const named = byItem.filter(({ link }) => unknownKeys.has(linkKey(link)));
  const stored = [...watched, ...named, ...byTask, ...byTime];
  const links = new Map(stored.map((each) => [each.link.taskId, each]));
  for (const [id, task] of markedTasks)
    if (!links.has(id)) links.set(id, { task, link: newLink(run, id, "app", null) });
  return [...links.values()];
}

/** An instance that Undo took back, and a second tick made again, inherits the link. */
async function withHeirs({ kind, now, read }: SyncRun, links: Linked[]): Promise<Linked[]> {
  const left = links.filter(
    (each) =>
      each.link.origin === "app" && !isLiving(each) && !isUnlinked(each) && each.link.itemId,
  );
  if (left.length === 0) return links;
  const linked = new Set(links.map(({ link }) => link.taskId));
  const byInstance = new Map(left.map(({ link }) => [instanceOf(link.taskId), link]));
  const unsent = await read((db) => readUnsentTasks(db, kind, now.date));
  const heirs = unsent.flatMap((task): Linked | [] => {
    const link = !linked.has(task.id) && byInstance.get(instanceOf(task.id));
    return link ? { task, link: { ...link, taskId: task.id, isStray: true } } : [];
  });
  return [...links, ...heirs];
}

export type Sides = {
  listed: SystemItem[];
  /** What a search found, or null when none was needed. */
  searched: SystemItem[] | null;
  lookedUp: Map<string, SystemItem | null>;
  /** All of the above, by key. */
  items: Map<string, SystemItem>;
  links: Linked[];
};

/** Reads both sides, and changes neither. */
export async function gatherSides(run: SyncRun, isUnsure = !run.state.knowsItems): Promise<Sides> {
  const { kind, choice, system, collections } = run;
  const ids = chosenIds(choice).filter((id) => collections.has(id));
  const listed = await needed(system.list(ids, importSpan(run.now.date)));
  const watched = await run.read((db) => readWatchedLinks(db, kind, watchedOn(run)));
  const searched = isUnsure ? await search(run, watched) : null;
  const items = new Map([...listed, ...(searched ?? [])].map((item) => [itemKey(item), item]));
  const named = await run.read((db) => withNamedLinks(db, run, watched, [...items.values()]));
  const links = await withHeirs(run, named);

  // A list can be wrongly empty, and an event can have moved, so absence from it proves nothing.
  const unlisted = links
    .map(({ link }) => link)
    .filter((link) => !items.has(linkKey(link)) && collections.has(link.collectionId))
    .filter((link) => link.origin === "app" || choice.readIds.includes(link.collectionId));
  const lookUp = async (id: string) => [id, await needed(system.find(id))] as const;
  const unlistedIds = [...new Set(unlisted.map((link) => link.itemId))];
  const lookedUp = new Map(await Promise.all(unlistedIds.map(lookUp)));
  for (const { itemId, occurrence } of unlisted) {
    const item = lookedUp.get(itemId);
    // A series answers with its first occurrence, even when that was moved or deleted.
    if (item && (occurrence === null || item.occurrence === null)) items.set(itemKey(item), item);
  }

  // What is gone under its id may be there under another.
  const gone = unlisted.filter((link) => !lookedUp.get(link.itemId));
  if (!isUnsure && gone.some(isWorthSearching)) return gatherSides(run, true);
  if (searched?.length === 0 && [...items.values()].some((item) => isWithinSearch(run, item)))
    throw refusal("sync.failed");
  return { listed, searched, lookedUp, items, links };
}
