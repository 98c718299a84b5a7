import type { Completion } from "@packages/core/task/completeTask";

export type ProofParams = { taskId: string } & Completion;

export const ProofScreen = () => null; // SLOT
