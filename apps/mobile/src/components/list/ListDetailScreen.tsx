export const ListDetailScreen = () => null; // SLOT
