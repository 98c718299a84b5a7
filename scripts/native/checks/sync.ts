import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import type { NativeCheck } from "../generatedProjects";

const PATCHED = {
  "android/src/main/java/expo/modules/calendar/next/utils/CalendarNextUtils.kt": "Locale.US",
  "ios/Next/CalendarNextModule.swift": "calendarItem(withIdentifier: eventId) as? EKEvent",
  "ios/Next/ExpoCalendarEvent.swift": "Before the dates",
  "ios/Next/ExpoCalendarReminder.swift": "due.hour == nil",
  "src/Calendar.ts": "ERR_EVENT_NOT_FOUND",
};

export const check: NativeCheck = (projects) => {
  for (const store of ["Calendars", "Reminders"]) {
    projects.requireUsageText(`NS${store}UsageDescription`);
    projects.requireUsageText(`NS${store}FullAccessUsageDescription`);
  }
  projects.requirePermission("READ_CALENDAR");
  projects.requirePermission("WRITE_CALENDAR");
  for (const [path, text] of Object.entries(PATCHED))
    assert(
      readFileSync(`node_modules/expo-calendar/${path}`, "utf8").includes(text),
      `expo-calendar's ${path} is unpatched, so sync would misread items`,
    );
};
