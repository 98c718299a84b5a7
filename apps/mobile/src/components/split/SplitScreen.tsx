export type SplitParams = undefined;

export const SplitScreen = () => null; // SLOT
