import { CONFIRMATIONS } from "@packages/domain/sync/deletionRule";

import { type DeletionQuestion, readStillAsked } from "../../queries/sync/deletionQuestions";
import { endLinks, setLinkStates, unlinkTasks } from "../../rows/sync/linkRows";
import { updateSyncState } from "../../rows/sync/syncSettings";
import type { Tx } from "../../store/store";
import { deleteTasks } from "../task/deleteTasks";

/** It covers only what was shown. After a yes, single deletions of this sort no longer ask. */
export async function answerDeletion(
  tx: Tx,
  question: DeletionQuestion,
  answer: "delete" | "keep",
): Promise<void> {
  const { kind, state, owner } = question;
  const asked = await readStillAsked(tx.db, question);
  if (asked.length === 0) return;
  const links = asked.map(({ link }) => link);
  const tasks = asked.flatMap(({ task }) => task ?? []);

  if (answer === "keep")
    return state === "taskDeleted" ? setLinkStates(tx, links, "ignored") : unlinkTasks(tx, links);
  await updateSyncState(tx, kind, { [CONFIRMATIONS[state][owner]]: true });
  if (state === "taskDeleted") return setLinkStates(tx, links, "removing");
  await deleteTasks(tx, tasks, "sync");
  await endLinks(tx, links);
}
