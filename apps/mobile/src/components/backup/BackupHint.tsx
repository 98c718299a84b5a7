export const BackupHint = () => null; // SLOT
