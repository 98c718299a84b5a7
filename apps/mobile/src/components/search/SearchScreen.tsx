export const SearchScreen = () => null; // SLOT
