import type { TaskDetail } from "@packages/core/task/taskDetailQuery";

export const ProofRow = (_props: { task: TaskDetail }) => null; // SLOT
