export const ListsScreen = () => null; // SLOT
