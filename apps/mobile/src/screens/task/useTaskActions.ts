import { restoreTask } from "@packages/core/commands/task/deleteTasks";
import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { type Occurrence, ifComing } from "@packages/domain/repeat/occurrences";

import { useCompletion } from "../../components/task/useCompletion";
import { useCore } from "../../hooks/useCore";
import { attempt } from "../../state/failures";

export type TaskActionsProps = { task: TaskDetail; occurrence?: Occurrence; onFinished(): void };

export function useTaskActions({ task, occurrence, onFinished }: TaskActionsProps) {
  const { store } = useCore();
  const { complete, reopen } = useCompletion();
  const finish = async () => {
    if (await complete(task, ifComing(task, occurrence))) onFinished();
  };
  const restore = () => attempt(() => store.write((tx) => restoreTask(tx, task.id)));
  return { finish, restore, reopen: () => reopen(task) };
}
