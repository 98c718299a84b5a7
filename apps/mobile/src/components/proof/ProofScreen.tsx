export type ProofParams = { taskId: string };

export const ProofScreen = () => null; // SLOT
