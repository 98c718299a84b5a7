import { catchUp, undoCatchUp } from "@packages/core/commands/repeat/catchUp";
import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { catchUpSlot } from "@packages/domain/repeat/occurrences";
import type { Moment } from "@packages/domain/time/timeZone";

import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { showDueUndo } from "../due/showDueUndo";

/** Null unless the task is a repeat that has fallen behind. */
export function useCatchUp(task: TaskDetail, now: Moment) {
  const { store } = useCore();
  const { t, formats } = useTranslator();
  const { run } = useSingleRun();
  const due = task.status === "open" && catchUpSlot(task, now);
  if (!due) return null;
  const when = formats.due(due, now.date);

  async function skipAhead() {
    const before = await store.write((tx) => catchUp(tx, task.id));
    showDueUndo(store, t("repeat.caughtUp", { when }), [before], (tx) => undoCatchUp(tx, before));
  }

  return { when, skipAhead: () => run(skipAhead) };
}
