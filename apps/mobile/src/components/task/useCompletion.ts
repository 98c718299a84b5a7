import { completeTask, reopenTask } from "@packages/core/task/completeTask";
import type { Task } from "@packages/core/task/taskTables";

import { buzzSuccess } from "../../device/haptics";
import { useCore } from "../../hooks/useCore";
import { useWording } from "../../hooks/useWording";
import { attempt, showToast, showUndo } from "../common/toast";

/** Ticking and unticking, the same on every screen. */
export function useCompletion() {
  const { store } = useCore();
  const { t } = useWording();

  const complete = ({ id, title }: Pick<Task, "id" | "title" | "requireProof">) =>
    attempt(async () => {
      if (!(await store.write((tx) => completeTask(tx, id)))) return;
      buzzSuccess();
      showUndo(t("task.completed", { title }), () => store.write((tx) => reopenTask(tx, id)));
    });

  const reopen = ({ id, title }: Pick<Task, "id" | "title">) =>
    attempt(async () => {
      if (await store.write((tx) => reopenTask(tx, id)))
        showToast({ message: t("task.reopened", { title }) });
    });

  return { complete, reopen };
}
