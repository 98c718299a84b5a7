export const BackupSettingsRow = () => null; // SLOT
