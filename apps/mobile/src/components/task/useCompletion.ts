import { type Tick, undoTick } from "@packages/core/commands/proof/proofCommands";
import { completeTask, reopenTask } from "@packages/core/commands/task/completeTask";
import { readDoneState, undoReopen } from "@packages/core/commands/task/undoReopen";
import { readSuccessor } from "@packages/core/queries/repeat/successorQueries";
import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import type { Task } from "@packages/core/rows/task/taskTables";
import { currentMoment } from "@packages/core/store/store";
import { allDay } from "@packages/domain/due/due";
import { type Occurrence, slotAfterCatchUp } from "@packages/domain/repeat/occurrences";
import { withEllipsis } from "@packages/domain/text/shorten";

import { buzzSuccess } from "../../device/haptics";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { attempt } from "../../state/failures";
import { showUndo } from "../../state/toast";
import { useMoveInSeries } from "../due/useMoveInSeries";
import { offerFollowUp } from "../followUp/FollowUpSheet";

// A letter's whole title would fill the toast before the next date is named.
const TITLE_ROOM = 18;

/** Ticking and unticking, the same on every screen. */
export function useCompletion() {
  const { store, media, ports } = useCore();
  const { t, formats } = useTranslator();
  const { catchUp } = useMoveInSeries();

  function offerUndo(title: string, tick: Tick, next?: Task | null): void {
    const { replacedProof } = tick;
    if (replacedProof) media.hold([replacedProof.filePath, replacedProof.thumbnailPath]);
    buzzSuccess();
    const now = currentMoment(ports.clock);
    const nextDue = next?.due && (next.repeatRule?.times ? next.due : allDay(next.due.date));
    const message = nextDue
      ? t("task.completedUntil", {
          title: withEllipsis(title, TITLE_ROOM),
          when: formats.due(nextDue, now.date),
        })
      : t("task.completed", { title });
    const isBehind = next && slotAfterCatchUp(next, now);
    const toCatchUp = isBehind
      ? { label: t("repeat.catchUp"), run: () => catchUp(next.id) }
      : undefined;
    const followUp = {
      label: t("followUp.action"),
      run: () => offerFollowUp({ id: tick.taskId, title }),
    };
    showUndo(
      message,
      () => store.write((tx) => undoTick(tx, tick)),
      nextDue ? toCatchUp : followUp,
    );
  }

  /** Gives whether the task is done now. One that asks for proof is not: the camera opens instead. */
  async function complete(
    {
      id,
      title,
      requireProof,
      repeats,
    }: Pick<TaskSummary, "id" | "title" | "requireProof" | "repeats">,
    occurrence?: Occurrence,
  ) {
    if (requireProof) {
      openScreen("Proof", { taskId: id, occurrence });
      return false;
    }
    return attempt(async () => {
      if (!(await store.write((tx) => completeTask(tx, id, { occurrence })))) return;
      offerUndo(
        title,
        { taskId: id },
        repeats ? await store.read((db) => readSuccessor(db, id)) : null,
      );
    });
  }

  const reopen = ({ id, title }: Pick<Task, "id" | "title">) =>
    attempt(async () => {
      const before = await store.read((db) => readDoneState(db, id));
      if (await store.write((tx) => reopenTask(tx, id)))
        showUndo(t("task.reopened", { title }), () => store.write((tx) => undoReopen(tx, before)));
    });

  return { complete, reopen, offerUndo };
}
