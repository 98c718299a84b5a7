import { type DeletionQuestion, readAsking } from "../../queries/sync/deletionQuestions";
import {
  dropLinks,
  keepTasksAlone,
  readSyncTasks,
  saveLinks,
  taskIdsOf,
} from "../../rows/sync/linkRows";
import { updateSyncState } from "../../rows/sync/syncChoice";
import type { Tx } from "../../store/store";
import { deleteTasks } from "../task/deleteTasks";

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
