import { type Due, dueToText } from "@packages/domain/due/due";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import { and, eq, inArray } from "drizzle-orm";

import { deleteTasks } from "../../commands/task/deleteTasks";
import { hasPro } from "../../queries/pro/proGate";
import { readSetting } from "../../rows/settings/setting";
import {
  dropLinks,
  keepTasksAlone,
  readSyncTasks,
  saveLinks,
  taskIdsOf,
} from "../../rows/sync/linkRows";
import { syncSettings, updateSyncState } from "../../rows/sync/syncChoice";
import { syncLinks } from "../../rows/sync/syncTables";
import type { Db, Tx } from "../../store/store";

const ASKING = ["itemDeleted", "taskDeleted"] as const;

export type DeletionQuestion = {
  kind: SyncKind;
  state: (typeof ASKING)[number];
  entries: { taskId: string; title: string; due: Due | null }[];
};

const readAsking = (db: Db, { kind, state }: Omit<DeletionQuestion, "entries">) =>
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

/** It covers only what was shown. After a yes, single deletions of this sort no longer ask. */
export async function answerDeletion(
  tx: Tx,
  question: DeletionQuestion,
  answer: "delete" | "keep",
): Promise<void> {
  const shown = new Set(question.entries.map((entry) => entry.taskId));
  const links = (await readAsking(tx.db, question)).filter((link) => shown.has(link.taskId));

  if (question.state === "taskDeleted") {
    const state = answer === "delete" ? "removing" : "unlinked";
    await saveLinks(
      tx,
      links.map((link) => ({ ...link, state })),
    );
    if (answer === "delete") await updateSyncState(tx, question.kind, { mayDeleteItems: true });
  } else if (answer === "keep") {
    await keepTasksAlone(tx, links);
  } else {
    await deleteTasks(tx, [...(await readSyncTasks(tx.db, taskIdsOf(links))).values()], "sync");
    await dropLinks(tx, question.kind, links);
    await updateSyncState(tx, question.kind, { mayDeleteTasks: true });
  }
}
