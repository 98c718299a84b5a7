import { type Due, dueToText } from "@packages/domain/due/due";
import type { Question } from "@packages/domain/sync/deletionRule";
import { type Linked, type Owner, hasTask, ownerOf } from "@packages/domain/sync/link";
import { mayChange } from "@packages/domain/sync/syncChoice";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import { eq, inArray, sql } from "drizzle-orm";

import { readSetting } from "../../rows/settings/setting";
import { readLinks } from "../../rows/sync/linkRows";
import { syncSettings } from "../../rows/sync/syncSettings";
import { syncLinks } from "../../rows/sync/syncTables";
import type { Db } from "../../store/store";
import { hasPro } from "../pro/proGate";

type Topic = { kind: SyncKind; state: Question };

/** The app's items and the user's own are asked about apart. */
export type DeletionQuestion = Topic & {
  owner: Owner;
  entries: { taskId: string; title: string; due: Due | null; collectionName: string }[];
};

/** Nothing is asked while its sync is off or paused, nor about what an Undo has settled. */
export async function readAsking(db: Db, { kind, state }: Topic): Promise<Linked[]> {
  const choice = await readSetting(db, syncSettings[kind]);
  if (!choice.isOn || !(await hasPro(db))) return [];
  return (await readLinks(db, kind, eq(syncLinks.state, state))).filter((each) =>
    state === "itemDeleted" ? hasTask(each) : !hasTask(each) && mayChange(choice, each.link),
  );
}

function entryOf({ link: { taskId, state, synced, collectionName }, task }: Linked) {
  const doomed = state === "itemDeleted" ? task : (synced?.system ?? task);
  return { taskId, title: doomed?.title ?? "", due: doomed?.due ?? null, collectionName };
}

const sortText = ({ due, title }: DeletionQuestion["entries"][number]) =>
  `${due ? dueToText(due) : "undated"} ${title}`;

/** The next question that waits for an answer. */
export async function readDeletionQuestion(db: Db): Promise<DeletionQuestion | null> {
  const topics = await db
    .selectDistinct({ kind: syncLinks.kind, state: sql<Question>`${syncLinks.state}` })
    .from(syncLinks)
    .where(inArray(syncLinks.state, ["itemDeleted", "taskDeleted"]));
  for (const topic of topics) {
    const asking = await readAsking(db, topic);
    if (!asking[0]) continue;
    const owner = ownerOf(asking[0].link);
    const entries = asking.filter(({ link }) => ownerOf(link) === owner).map(entryOf);
    return {
      ...topic,
      owner,
      entries: entries.sort((a, b) => (sortText(a) < sortText(b) ? -1 : 1)),
    };
  }
  return null;
}

/** What a question that is on screen still asks about. */
export async function readStillAsked(db: Db, question: DeletionQuestion): Promise<Linked[]> {
  const shown = new Set(question.entries.map((entry) => entry.taskId));
  return (await readAsking(db, question)).filter(({ link }) => shown.has(link.taskId));
}
