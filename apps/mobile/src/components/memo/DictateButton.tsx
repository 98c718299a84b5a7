export const DictateButton = (_props: { listId?: string }) => null; // SLOT
