export const TemplatesScreen = () => null; // SLOT
