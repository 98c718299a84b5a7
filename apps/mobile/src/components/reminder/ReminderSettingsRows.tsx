export const ReminderSettingsRows = () => null; // SLOT
