import { SYNC_KINDS, type SyncKind } from "@packages/domain/sync/systemItem";
import { and, eq, ne } from "drizzle-orm";

import { readSetting } from "../../rows/settings/setting";
import { readSyncState, syncSettings } from "../../rows/sync/syncChoice";
import { syncLinks } from "../../rows/sync/syncTables";
import type { Db } from "../../store/store";

export async function readSyncStatus(db: Db, kind: SyncKind) {
  const [choice, { syncedAt, problem }] = await Promise.all([
    readSetting(db, syncSettings[kind]),
    readSyncState(db, kind),
  ]);
  return { choice, syncedAt, problem: choice.isOn ? problem : null };
}

export async function readSyncSummary(db: Db): Promise<"on" | "off" | "attention"> {
  const all = await Promise.all(SYNC_KINDS.map((kind) => readSyncStatus(db, kind)));
  if (all.some(({ problem }) => problem)) return "attention";
  return all.some(({ choice }) => choice.isOn) ? "on" : "off";
}

/** Where a task came from, and where it has been written to. */
export async function readTaskLinks(db: Db, taskId: string) {
  const { kind, origin, collectionName, isLocked, isStray } = syncLinks;
  const links = await db
    .select({ kind, origin, collectionName, isLocked, isStray })
    .from(syncLinks)
    .where(and(eq(syncLinks.taskId, taskId), ne(syncLinks.state, "unlinked")));
  return links.filter((link) => link.origin === "system" || !link.isStray);
}
