export const RecentlyDeletedScreen = () => null; // SLOT
