export const ShareStatus = (_props: { listId: string }) => null; // SLOT
