import { ownerOf } from "@packages/domain/sync/link";
import { mayChange } from "@packages/domain/sync/syncChoice";
import { SYNC_KINDS, type SyncKind } from "@packages/domain/sync/systemItem";
import { eq } from "drizzle-orm";

import { readSetting } from "../../rows/settings/setting";
import { readSyncState, syncSettings } from "../../rows/sync/syncSettings";
import { syncLinks, syncStates } from "../../rows/sync/syncTables";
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

/** Each sync that is on and can't go on until the user acts. Switching off clears a problem. */
export async function readStandstills(db: Db) {
  const states = await db.select().from(syncStates);
  return states.flatMap(({ kind, problem }) =>
    problem && problem !== "failed" ? { kind, problem } : [],
  );
}

/** Where a task came from, and where it has been written to. */
export async function readTaskLinks(db: Db, taskId: string) {
  const links = await db.select().from(syncLinks).where(eq(syncLinks.taskId, taskId));
  const shown = links.map(async (link) => {
    const { kind, origin, state, itemId, collectionName, isLocked } = link;
    const choice = await readSetting(db, syncSettings[kind]);
    const isKept = state === "ignored" || state === "unlinked";
    if (isKept ? !choice.isOn : state === "searching" && origin !== "system") return [];
    const isLeftAlone = choice.isOn && state === "linked" && !mayChange(choice, link);
    const stoppedAs = (isKept && ("kept" as const)) || (isLeftAlone && ("leftAlone" as const));
    const canMove = isLeftAlone && ownerOf(link) === "app" && !isLocked;
    const { writeId } = choice;
    const canResume = state === "ignored" || (writeId !== null && (isKept || canMove));
    return { kind, origin, itemId, collectionName, isLocked, stoppedAs, canResume, writeId };
  });
  return (await Promise.all(shown)).flat();
}

export type TaskLink = Awaited<ReturnType<typeof readTaskLinks>>[number];
