export const FocusScreen = () => null; // SLOT
