import { instantOf, momentAt } from "@packages/domain/time/timeZone";
import type { Instant } from "@packages/domain/time/wallTime";
import { type NotificationTriggerInput, SchedulableTriggerInputTypes } from "expo-notifications";
import { Platform } from "react-native";

import { CHANNEL } from "./notificationContent";

/** iOS throws on a time that has just passed, and Android drops it. */
export const isTooSoon = (at: Instant): boolean => at < Date.now() + 2000;

/** With a zone, iOS is given the time on the clock. Android can't take one: see `clockWork`. */
export function triggerFor(at: Instant, zone?: string): NotificationTriggerInput {
  if (isTooSoon(at)) return { channelId: CHANNEL };
  const wall = Platform.OS === "ios" && zone ? momentAt(at, zone) : null;
  // The clock can't name the second run of the hour that occurs twice.
  if (!wall || instantOf(wall, wall.zone) !== at)
    return { channelId: CHANNEL, type: SchedulableTriggerInputTypes.DATE, date: at };
  const [year, month, day, hour, minute] = `${wall.date} ${wall.time}`.split(/\D/).map(Number);
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
}
