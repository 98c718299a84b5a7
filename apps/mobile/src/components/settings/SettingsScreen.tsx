export const SettingsScreen = () => null; // SLOT
