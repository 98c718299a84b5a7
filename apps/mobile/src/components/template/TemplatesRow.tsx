export const TemplatesRow = () => null; // SLOT
