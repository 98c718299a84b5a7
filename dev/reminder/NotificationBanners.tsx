export const NotificationBanners = () => null; // SLOT
