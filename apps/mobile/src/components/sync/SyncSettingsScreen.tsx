export const SyncSettingsScreen = () => null; // SLOT
