import { answerDeletion } from "@packages/core/commands/sync/answerDeletion";
import type { DeletionQuestion } from "@packages/core/queries/sync/deletionQuestions";

import { useCore } from "../../hooks/useCore";
import { attempt } from "../../state/failures";
import { closeSheet } from "../../state/sheets";

export function useDeletionAnswer(question: DeletionQuestion) {
  const { store, runner } = useCore();
  return (answer: "delete" | "keep") =>
    attempt(async () => {
      closeSheet();
      await store.write((tx) => answerDeletion(tx, question, answer));
      await runner.reconcile(["sync"]);
    });
}
