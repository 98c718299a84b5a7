export const SaveAsTemplateRow = (_props: { listId: string }) => null; // SLOT
