import { type WallDate, addDays } from "@packages/domain/time/wallTime";
import type { DateFormats } from "@packages/i18n/dateFormats";

/** The year is left out when it is that of `today`. */
export function weekLabel(first: WallDate, formats: DateFormats, today?: WallDate): string {
  const last = addDays(first, 6);
  const isThisYear = last.slice(0, 4) === today?.slice(0, 4);
  return `${formats.date(first, "short")} – ${formats.date(last, isThisYear ? "short" : "withYear")}`;
}
