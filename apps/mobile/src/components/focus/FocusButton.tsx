export const FocusButton = () => null; // SLOT
