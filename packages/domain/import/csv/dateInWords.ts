import { allDay } from "../../due/due";
import { catchUpSlot, dueOfSlot } from "../../repeat/occurrences";
import { readTypedTask } from "../../suggestion/readTypedTask";
import { type WallDate, addDays, addToDate, daysBetween } from "../../time/wallTime";
import type { ImportContext, Schedule } from "../entry/entry";

const LENGTH_MAX = 120;
// The reader wants a title, and this one means nothing in any language.
const TITLE = "q";
const OVERDUE_DAYS = 31;
const START_DAYS_MAX = 120;
const DAYS_AGO = /^(?:yesterday|(\d{1,4}) days? ago|in -(\d{1,4}) days?)$/i;
const COUNTS_AHEAD = /^(?:in|next|dans|en|tra|fra|over)\b|\d{4}/i;

/** "Nov 26", "in 5 days" or "every 1st", read as quick add would. Nothing unless all of it is understood. */
export function readDateInWords(
  text: string,
  { now, locale }: ImportContext,
): Schedule | undefined {
  if (!text || text.length > LENGTH_MAX) return;
  const ago = DAYS_AGO.exec(text);
  if (ago) return { due: allDay(addDays(now.date, -(ago[1] ?? ago[2] ?? 1))), repeatRule: null };

  const readOn = (date: WallDate) =>
    readTypedTask(`${TITLE} ${text}`, { now: { ...now, date }, locale });
  const { title, due, repeat } = readOn(now.date);
  if (title !== TITLE || !due) return;

  if (repeat) {
    // A repeat keeps its "starting Jan 4" long after that day.
    const { repeatRule } = repeat;
    const hasStarted = !COUNTS_AHEAD.test(text) && daysBetween(now.date, due.date) > START_DAYS_MAX;
    const start = hasStarted ? readOn(addToDate(now.date, -1, "year")).due : due;
    const next = catchUpSlot({ due: start, repeatRule, repeatSlot: null, successorId: null }, now);
    return next ? { due: dueOfSlot(next), repeatRule, repeatSlot: next } : { due, repeatRule };
  }

  // In a list of tasks, a day that has just gone by is overdue, and not next year's.
  const before = addToDate(due.date, -1, "year");
  const hasJustPassed =
    !COUNTS_AHEAD.test(text) &&
    before.slice(0, 4) === now.date.slice(0, 4) &&
    before < now.date &&
    daysBetween(before, now.date) <= OVERDUE_DAYS;
  return { due: hasJustPassed ? { ...due, date: before } : due, repeatRule: null };
}
