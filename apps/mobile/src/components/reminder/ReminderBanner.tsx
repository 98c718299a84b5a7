export const ReminderBanner = () => null; // SLOT
