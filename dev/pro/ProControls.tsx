export const ProControls = () => null; // SLOT
