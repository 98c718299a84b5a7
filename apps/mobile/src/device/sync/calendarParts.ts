import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import { type Instant, MINUTE_MS } from "@packages/domain/time/wallTime";
import type { Collection } from "@packages/platform/systemCalendar";
import type {
  Alarm,
  AlarmLocation,
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarReminder,
} from "expo-calendar";

import { createClock } from "../clock";

export const currentZone = (): string => createClock().timeZone();

export const instantFrom = (date: string | Date): Instant => new Date(date).getTime();

export const collectionOf = (calendar: ExpoCalendar): Collection => ({
  id: calendar.id,
  name: calendar.title,
  account: calendar.source.name,
  colorHex: calendar.color?.slice(0, 7).toLowerCase() ?? PRESET_COLORS.stone,
  isWritable: calendar.allowsModifications,
});

/** When an item's alarms ring. One for a place has no time. */
export const alarmTimes = (alarms: Alarm[] | undefined, due: Instant | null): Instant[] =>
  (alarms ?? []).flatMap(({ absoluteDate, relativeOffset, structuredLocation }) => {
    if (absoluteDate) return instantFrom(absoluteDate);
    return due === null || structuredLocation ? [] : due + (relativeOffset ?? 0) * MINUTE_MS;
  });

type ReadLocation = AlarmLocation & { coord?: AlarmLocation["coords"] };

/** The alarms and location that a person gave an item, in the form in which they are written. */
export const additionsOf = ({ alarms, location }: ExpoCalendarEvent | ExpoCalendarReminder) => ({
  ...(location && { location }),
  alarms: (alarms ?? []).flatMap((alarm): Alarm | [] => {
    if (!alarm.structuredLocation) return alarm;
    // The library reads `coord`, and writes `coords`. It can't write a place without them.
    const { coord, title, ...place }: ReadLocation = alarm.structuredLocation;
    if (typeof coord?.latitude !== "number") return [];
    return { ...alarm, structuredLocation: { ...place, title: title ?? "", coords: coord } };
  }),
});

/** Only the system's own "there is none" counts as gone. Any other failure stays a failure. */
export const nullWhen = (code: string) => (error: Error & { code?: string }) => {
  if (error.code === code) return null;
  throw error;
};
