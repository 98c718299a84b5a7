import { editTask } from "@packages/core/commands/task/editTask";
import type { TaskEdit } from "@packages/domain/task/taskSchema";

import { useCore } from "../../hooks/useCore";
import { attempt } from "../../state/failures";

export function useTaskEdit(taskId: string) {
  const { store } = useCore();
  return (change: TaskEdit) => attempt(() => store.write((tx) => editTask(tx, taskId, change)));
}
