import { type Tick, undoTick } from "@packages/core/proof/proofCommands";
import { completeTask, reopenTask } from "@packages/core/task/completeTask";
import type { Task } from "@packages/core/task/taskTables";

import { buzzSuccess } from "../../device/haptics";
import { useCore } from "../../hooks/useCore";
import { useWording } from "../../hooks/useWording";
import { openScreen } from "../../navigation/routes";
import { attempt, showToast, showUndo } from "../common/toast";

/** Ticking and unticking, the same on every screen. */
export function useCompletion() {
  const { store, media } = useCore();
  const { t } = useWording();

  function offerUndo(title: string, tick: Tick): void {
    const { replacedProof } = tick;
    if (replacedProof) media.hold([replacedProof.filePath, replacedProof.thumbnailPath]);
    buzzSuccess();
    showUndo(t("task.completed", { title }), () => store.write((tx) => undoTick(tx, tick)));
  }

  /** Gives whether the task is done now. One that asks for proof is not: the camera opens instead. */
  async function complete({
    id,
    title,
    requireProof,
  }: Pick<Task, "id" | "title" | "requireProof">) {
    if (requireProof) {
      openScreen("Proof", { taskId: id });
      return false;
    }
    return attempt(async () => {
      if (await store.write((tx) => completeTask(tx, id))) offerUndo(title, { taskId: id });
    });
  }

  const reopen = ({ id, title }: Pick<Task, "id" | "title">) =>
    attempt(async () => {
      if (await store.write((tx) => reopenTask(tx, id)))
        showToast({ message: t("task.reopened", { title }) });
    });

  return { complete, reopen, offerUndo };
}
