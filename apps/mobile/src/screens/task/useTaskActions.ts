import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { type Occurrence, ifCovered } from "@packages/domain/repeat/occurrences";

import { useRestoreTasks } from "../../components/list/useRestoreTasks";
import { useCompletion } from "../../components/task/useCompletion";

export type TaskActionsProps = { task: TaskDetail; occurrence?: Occurrence; onFinished(): void };

export function useTaskActions({ task, occurrence, onFinished }: TaskActionsProps) {
  const restore = useRestoreTasks();
  const { complete, reopen } = useCompletion();
  const finish = async () => {
    if (await complete(task, ifCovered(task, occurrence))) onFinished();
  };
  return { finish, restore: () => restore([task.id]), reopen: () => reopen(task) };
}
