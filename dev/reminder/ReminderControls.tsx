export const ReminderControls = () => null; // SLOT
