import { useEffect } from "react";

import { answerDeletion } from "@packages/core/commands/sync/answerDeletion";
import {
  type DeletionQuestion,
  readStillAsked,
} from "@packages/core/queries/sync/deletionQuestions";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { attempt } from "../../state/failures";
import { closeSheetWithId, useSheetId } from "../../state/sheets";

/** What an Undo settles leaves the question, which closes once nothing is left. Nothing joins it. */
export function useDeletionAnswer(asked: DeletionQuestion) {
  const { store, runner } = useCore();
  const sheetId = useSheetId();
  const left = useLiveQuery(readStillAsked, asked);
  const isSettled = left?.length === 0;
  const leftIds = new Set(left?.map(({ link }) => link.taskId));
  const entries = asked.entries.filter(({ taskId }) => leftIds.size === 0 || leftIds.has(taskId));
  const question = { ...asked, entries };

  useEffect(() => {
    if (isSettled) closeSheetWithId(sheetId);
  }, [isSettled, sheetId]);

  return {
    question,
    answer: (answer: "delete" | "keep") =>
      attempt(async () => {
        closeSheetWithId(sheetId);
        await store.write((tx) => answerDeletion(tx, question, answer));
        await runner.reconcile(["sync"]);
      }),
  };
}
