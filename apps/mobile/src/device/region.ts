import type { Region } from "@packages/domain/time/region";
import { Weekday, getCalendars, getLocales } from "expo-localization";

export function readRegion(): Region {
  const [{ languageCode, regionCode }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    // On iOS the region is a setting of its own, which the language's tag doesn't follow.
    tag: [languageCode ?? "en", regionCode].filter(Boolean).join("-"),
    uses24Hours: uses24hourClock ?? true,
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
