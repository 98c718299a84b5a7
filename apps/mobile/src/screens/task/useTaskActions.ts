import { restoreTask } from "@packages/core/commands/task/deleteTasks";
import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";

import { useCompletion } from "../../components/task/useCompletion";
import { useCore } from "../../hooks/useCore";
import { attempt } from "../../state/failures";

export function useTaskActions(task: TaskDetail, onFinished: () => void) {
  const { store } = useCore();
  const { complete, reopen } = useCompletion();
  const finish = async () => {
    if (await complete(task)) onFinished();
  };
  const restore = () => attempt(() => store.write((tx) => restoreTask(tx, task.id)));
  return { finish, restore, reopen: () => reopen(task) };
}
