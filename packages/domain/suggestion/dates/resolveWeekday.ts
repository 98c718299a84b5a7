import { type WallDate, addDays, startOfWeek } from "../../time/wallTime";
import { weekdayFrom } from "./calendar";
import type { Parts } from "./phrase";

export function resolveWeekday(
  { day, which }: NonNullable<Parts["weekday"]>,
  today: WallDate,
): WallDate {
  if (which === "next") return weekdayFrom(addDays(startOfWeek(today, 1), 7), day);
  if (which === "last") return weekdayFrom(addDays(today, -7), day);
  return weekdayFrom(which === "coming" ? addDays(today, 1) : today, day);
}
