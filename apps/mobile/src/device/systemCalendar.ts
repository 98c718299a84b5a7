import type { SystemCalendar } from "@packages/platform/systemCalendar";

import { calendarChanges } from "../../modules/calendar-changes";
import { createEventStore } from "./sync/eventStore";
import { createReminderStore } from "./sync/reminderStore";

export const createSystemCalendar = (): SystemCalendar => ({
  calendar: createEventStore(),
  reminders: createReminderStore(),
  onChange(listener) {
    const subscription = calendarChanges().addListener("onChange", () => listener());
    return () => subscription.remove();
  },
});
