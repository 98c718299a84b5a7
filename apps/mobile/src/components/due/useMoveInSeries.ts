import {
  type BeforeMove,
  catchUp,
  removeDue,
  skipOccurrence,
  undoMoveInSeries,
} from "@packages/core/commands/task/moveInSeries";
import { requireTask } from "@packages/core/rows/task/taskRows";
import type { Task } from "@packages/core/rows/task/taskTables";
import type { Tx } from "@packages/core/store/store";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { showDueUndo } from "./showDueUndo";

/** Catch up, Skip and No date, each with its Undo. */
export function useMoveInSeries() {
  const { store } = useCore();
  const { t, formats } = useTranslator();

  /** `when` is the new due date, while the task is still open and has one. */
  const withUndo =
    (
      command: (tx: Tx, taskId: string) => Promise<BeforeMove>,
      describe: (when: string | null, before: Task) => string,
    ) =>
    (taskId: string) =>
      attempt(async () => {
        const { before, when } = await store.write(async (tx) => {
          const before = await command(tx, taskId);
          const { due, status } = await requireTask(tx.db, taskId);
          return { before, when: due && status === "open" ? formats.due(due, tx.now.date) : null };
        });
        showDueUndo(store, describe(when, before), [before], (tx) => undoMoveInSeries(tx, before));
      });

  return {
    catchUp: withUndo(catchUp, (when) => t("repeat.caughtUp", { when })),
    skip: withUndo(skipOccurrence, (when) =>
      when ? t("repeat.skipped", { when }) : t("repeat.skippedLast"),
    ),
    removeDue: withUndo(removeDue, (_, { repeatRule }) =>
      t(repeatRule ? "due.removedWithRepeat" : "due.removed"),
    ),
  };
}
