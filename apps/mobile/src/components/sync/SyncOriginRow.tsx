import type { TaskDetail } from "@packages/core/task/taskDetailQuery";

export const SyncOriginRow = (_props: { task: TaskDetail }) => null; // SLOT
