import { Chrono, casual } from "chrono-node/en";

import { type WallDate, addDays } from "../../time/wallTime";
import { dateOf } from "./calendar";
import type { Parts } from "./phrase";

const IN_ENGLISH = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];

let weekdayReader: Chrono | undefined;

/** chrono-node knows what people mean by "next Friday", even on a Sunday. */
export function resolveWeekday(
  { day, which }: NonNullable<Parts["weekday"]>,
  today: WallDate,
): WallDate | undefined {
  // Only the one parser: compiling the patterns of all would hold up a keystroke.
  weekdayReader ??= casual.parsers
    .map((parser) => new Chrono({ parsers: [parser], refiners: [] }))
    .find((reader) => reader.parseDate("next friday"));

  const phrase = `${which === "next" || which === "last" ? which : "this"} ${IN_ENGLISH[day - 1]}`;
  // It works in the system's time zone, where noon is clear of clock changes.
  const noon = new Date(`${which === "coming" ? addDays(today, 1) : today}T12:00:00`);
  const date = weekdayReader?.parseDate(phrase, noon);
  return date ? dateOf(date.getFullYear(), date.getMonth() + 1, date.getDate()) : undefined;
}
