import { DAYS_IN_RECENTLY_DELETED } from "@packages/core/review/recentlyDeleted";
import { deleteTasks, restoreTask } from "@packages/core/task/deleteTasks";
import type { TaskDetail } from "@packages/core/task/taskDetailQuery";

import { useCore } from "../../hooks/useCore";
import { useWording } from "../../hooks/useWording";
import { confirm } from "../common/confirm";
import { attempt, showUndo } from "../common/toast";

export function useDeleteTask(onDeleted: () => void) {
  const { store } = useCore();
  const { t } = useWording();

  async function askAndDelete(task: TaskDetail) {
    const { title } = task;
    const body = t("task.deleteBody", { title, days: DAYS_IN_RECENTLY_DELETED });
    if (!(await confirm({ title: t("task.deleteTitle"), body, confirmLabel: t("common.delete") })))
      return;
    await store.write((tx) => deleteTasks(tx, [task]));
    onDeleted();
    showUndo(t("task.deleted", { title }), () => store.write((tx) => restoreTask(tx, task.id)));
  }

  return (task: TaskDetail) => attempt(() => askAndDelete(task));
}
