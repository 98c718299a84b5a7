import type { TaskDetail } from "@packages/core/task/taskDetailQuery";

export const TaskMemos = (_props: { task: TaskDetail }) => null; // SLOT
