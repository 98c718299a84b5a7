export const MarkupScreen = () => null; // SLOT
