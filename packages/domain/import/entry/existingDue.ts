import type { Due } from "../../due/due";
import { wallFromMillis } from "../../time/wallTime";

/** Nothing for a 31 April or a 25th hour. Without an hour, it is the whole day. */
export function existingDue([year = 0, month = 0, day = 0, hour, minute = 0]: number[]):
  | Due
  | undefined {
  if (year < 1000 || Number(hour) > 23 || minute > 59) return;
  const { date, time } = wallFromMillis(Date.UTC(year, month - 1, day, hour ?? 0, minute));
  if (Number(date.slice(5, 7)) === month) return { date, time: hour === undefined ? null : time };
}
