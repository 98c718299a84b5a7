export type TemplateEditorParams = undefined;

export const TemplateEditorScreen = () => null; // SLOT
