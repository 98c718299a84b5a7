export const BackupScreen = () => null; // SLOT
