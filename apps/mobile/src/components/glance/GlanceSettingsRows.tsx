export const GlanceSettingsRows = () => null; // SLOT
