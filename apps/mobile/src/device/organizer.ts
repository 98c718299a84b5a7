import type { Organizer } from "@packages/platform/organizer";

import { organizerChanges } from "../../modules/organizer-changes";
import { createEventStore } from "./sync/eventStore";
import { createReminderStore } from "./sync/reminderStore";

export const createOrganizer = (): Organizer => ({
  calendar: createEventStore(),
  reminders: createReminderStore(),
  onChange(listener) {
    const subscription = organizerChanges().addListener("onChange", () => listener());
    return () => subscription.remove();
  },
});
