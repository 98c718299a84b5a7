export const SyncSettingsRow = () => null; // SLOT
