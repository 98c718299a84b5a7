import type { TaskDetail } from "@packages/core/task/taskDetailQuery";

export const ProofPhoto = (_props: { task: TaskDetail }) => null; // SLOT
