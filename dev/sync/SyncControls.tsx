export const SyncControls = () => null; // SLOT
