export const ShareControls = () => null; // SLOT
