import type { Linked } from "@packages/domain/sync/link";
import { chosenIds } from "@packages/domain/sync/syncChoice";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import type { WallDate } from "@packages/domain/time/wallTime";
import { and, eq, isNotNull, notInArray } from "drizzle-orm";

import { readSetting } from "../../rows/settings/setting";
import { readLinks } from "../../rows/sync/linkRows";
import { syncSettings } from "../../rows/sync/syncSettings";
import { syncLinks } from "../../rows/sync/syncTables";
import { isToSend } from "../../rows/sync/syncTasks";
import type { Db } from "../../store/store";

/** The tasks and items that "Keep" took out of sync, as far as they are still to come. */
export async function readKept(db: Db, kind: SyncKind, today: WallDate): Promise<Linked[]> {
  const [tasks, items] = await Promise.all([
    readLinks(db, kind, and(eq(syncLinks.state, "unlinked"), isToSend(kind, today))),
    readLinks(db, kind, eq(syncLinks.state, "ignored")),
  ]);
  function isToCome({ link, task }: Linked): boolean {
    const isDuplicate = !task && link.origin === "system" && link.stamp !== null;
    const { due, isDone } = link.synced?.system ?? {};
    return !isDuplicate && !isDone && (kind === "reminders" || (due?.date ?? today) >= today);
  }
  return [...tasks, ...items.filter(isToCome)];
}

/** The app's items, for tasks that are still to do, in collections that it no longer writes to. */
export async function readLeftBehind(db: Db, kind: SyncKind, today: WallDate): Promise<Linked[]> {
  const choice = await readSetting(db, syncSettings[kind]);
  const { state, origin, stamp, isLocked, collectionId } = syncLinks;
  const isOwn = and(eq(state, "linked"), eq(origin, "app"), isNotNull(stamp), eq(isLocked, false));
  const isElsewhere = notInArray(collectionId, choice.writeId ? chosenIds(choice) : []);
  return readLinks(db, kind, and(isOwn, isElsewhere, isToSend(kind, today)));
}

/** What Settings offers to bring back into sync. */
export async function readStopped(db: Db, kind: SyncKind, today: WallDate) {
  const [kept, left] = await Promise.all([
    readKept(db, kind, today),
    readLeftBehind(db, kind, today),
  ]);
  return {
    keptCount: kept.length,
    leftCount: left.length,
    leftIn: [...new Set(left.map(({ link }) => link.collectionName))],
  };
}
