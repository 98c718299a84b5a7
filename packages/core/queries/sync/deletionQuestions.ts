import { type Due, dueToText } from "@packages/domain/due/due";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import { and, eq, inArray } from "drizzle-orm";

import { readSetting } from "../../rows/settings/setting";
import { readSyncTasks, taskIdsOf } from "../../rows/sync/linkRows";
import { syncSettings } from "../../rows/sync/syncChoice";
import { syncLinks } from "../../rows/sync/syncTables";
import type { Db } from "../../store/store";
import { hasPro } from "../pro/proGate";

const ASKING = ["itemDeleted", "taskDeleted"] as const;

export type DeletionQuestion = {
  kind: SyncKind;
  state: (typeof ASKING)[number];
  entries: { taskId: string; title: string; due: Due | null }[];
};

export const readAsking = (db: Db, { kind, state }: Omit<DeletionQuestion, "entries">) =>
  db
    .select()
    .from(syncLinks)
    .where(and(eq(syncLinks.state, state), eq(syncLinks.kind, kind)));

const sortText = ({ due, title }: DeletionQuestion["entries"][number]) =>
  `${due ? dueToText(due) : "undated"} ${title}`;

/** The next question that waits for an answer. None is asked while its sync is off or paused. */
export async function readDeletionQuestion(db: Db): Promise<DeletionQuestion | null> {
  const topics = await db
    .selectDistinct({ kind: syncLinks.kind, state: syncLinks.state })
    .from(syncLinks)
    .where(inArray(syncLinks.state, ASKING));
  for (const topic of topics as Omit<DeletionQuestion, "entries">[]) {
    if (!(await readSetting(db, syncSettings[topic.kind])).isOn || !(await hasPro(db))) continue;
    const links = await readAsking(db, topic);
    const tasks = await readSyncTasks(db, taskIdsOf(links));
    const entries = links.map(({ taskId, synced }) => {
      const [task, item] = [tasks.get(taskId), synced?.system];
      const doomed = topic.state === "itemDeleted" ? (task ?? item) : (item ?? task);
      return { taskId, title: doomed?.title ?? "", due: doomed?.due ?? null };
    });
    return { ...topic, entries: entries.sort((a, b) => (sortText(a) < sortText(b) ? -1 : 1)) };
  }
  return null;
}
