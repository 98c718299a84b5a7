export const ProSettingsCard = () => null; // SLOT
