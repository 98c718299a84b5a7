import { deleteTasks, restoreTask } from "@packages/core/commands/task/deleteTasks";
import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { DAYS_IN_RECENTLY_DELETED } from "@packages/domain/sweep/deletedDays";

import { confirm } from "../../components/common/confirm";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { showUndo } from "../../state/toast";

export function useDeleteTask(onDeleted: () => void) {
  const { store } = useCore();
  const { t } = useTranslator();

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
