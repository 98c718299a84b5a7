export const ShareListButton = (_props: { listId: string }) => null; // SLOT
