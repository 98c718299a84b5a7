export const CalendarScreen = () => null; // SLOT
