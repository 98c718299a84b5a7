export const IncomingControls = () => null; // SLOT
