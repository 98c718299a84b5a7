export const MemoControls = () => null; // SLOT
