import { type Due, allDay, dueToText, isOverdue } from "../../due/due";
import { groupBy } from "../../lib/groupBy";
import { DATES_MAX, onDates } from "../../repeat/repeatRule";
import type { Moment } from "../../time/timeZone";
import { addDays, daysBetween } from "../../time/wallTime";
import {
  type ImportedTask,
  type Schedule,
  extrasOf,
  importedTask,
  paragraphs,
} from "../entry/entry";
import type { CalendarTime, TimeReader } from "./calendarTimes";
import { type Component, type Property, propertiesOf, propertyOf, textOf } from "./parseCalendar";
import { scheduleSeries } from "./scheduleSeries";

export type CalendarContext = { now: Moment; readTimes: TimeReader };

/** Outlook and many councils write a whole day as from midnight to midnight. */
function asMeant(item: Component, time: CalendarTime, end?: CalendarTime): CalendarTime {
  const { written, local } = time;
  const isAllDay =
    /^true$/i.test(textOf(item, "x-microsoft-cdo-alldayevent")) ||
    (written.time === "00:00" &&
      local.time === "00:00" &&
      end?.written.time === "00:00" &&
      end.written.date > written.date);
  const day = allDay(written.time === "00:00" ? written.date : local.date);
  return isAllDay ? { toLocal: time.toLocal, written: day, local: day } : time;
}

function describeLength(start: Due, end: Due): string | undefined {
  if (start.time && start.date === end.date)
    return end.time && end.time > start.time ? `${start.time}–${end.time}` : undefined;
  // The end of a whole day is written as the day after.
  const last = start.time ? end : allDay(addDays(end.date, -1));
  if (last.date > start.date) return [start, last].map(dueToText).join(" – ").replaceAll("T", " ");
}

/** A list of dates for each time of day. */
const listed = (dues: Due[]): Schedule[] =>
  [...groupBy(dues, ({ time }) => time)].map(([time, same]) => {
    const dates = onDates(same.map(({ date }) => date)).dates?.slice(0, DATES_MAX) ?? [];
    return { due: { date: String(dates[0]), time }, repeatRule: dates[1] ? onDates(dates) : null };
  });

function schedulesOf(
  item: Component,
  { written, local, toLocal }: CalendarTime,
  replaced: Property[],
  { now, readTimes }: CalendarContext,
): (Schedule & { isWhole?: boolean })[] {
  const skipsPast = item[0] === "vevent";
  const likeStart = (time: CalendarTime) =>
    time.written.time && written.time
      ? time.local
      : toLocal({ ...written, date: time.written.date });
  const without = [...propertiesOf(item, "exdate"), ...replaced].flatMap(readTimes).map((time) => {
    // A to-do's occurrences are named by their start, not by when they are due.
    const [start] = readTimes(propertyOf(item, "dtstart"));
    const days = start && !skipsPast ? daysBetween(start.written.date, written.date) : 0;
    return addDays(likeStart(time).date, days);
  });
  const isLeft = (due: Due) => !without.includes(due.date) && !(skipsPast && isOverdue(due, now));

  const rrule = textOf(item, "rrule");
  const added = propertiesOf(item, "rdate").flatMap(readTimes).map(likeStart);
  if (!rrule && !added[0]) return isLeft(local) ? [{ due: local, repeatRule: null }] : [];
  if (!rrule) return listed([local, ...added].filter(isLeft));
  const series = scheduleSeries({ start: written, rrule, toLocal, without, skipsPast }, now);
  return [...(series ? [series] : []), ...listed(added.filter(isLeft))];
}

/** What the file says of a series' dates, after its start. */
export const writtenSeries = (item: Component): string[] =>
  ["rrule", "exdate", "rdate"].flatMap((name) =>
    propertiesOf(item, name).map((property) => property.slice(3).join()),
  );

/**
 * An event or to-do as tasks: none when it has passed, and several when no one repeat holds its
 * dates. `replaced` names the occurrences that have an item of their own.
 */
export function readItem(
  item: Component,
  replaced: Property[],
  context: CalendarContext,
): ImportedTask[] {
  const isEvent = item[0] === "vevent";
  const dated = (!isEvent && propertyOf(item, "due")) || propertyOf(item, "dtstart");
  const [end] = context.readTimes(propertyOf(item, "dtend"));
  const [time] = context.readTimes(dated).map((each) => asMeant(item, each, end));
  const [start] = dated?.[0] === "due" ? context.readTimes(propertyOf(item, "dtstart")) : [];
  const schedules = time
    ? schedulesOf(item, time, replaced, context)
    : [{ due: null, repeatRule: null, isWhole: false }];

  return schedules.map(({ isWhole = true, ...schedule }) =>
    importedTask({
      title: textOf(item, "summary"),
      notes: paragraphs([textOf(item, "description"), textOf(item, "url")]),
      ...schedule,
      isEvent,
      writtenDate: time ? [dueToText(time.written), ...writtenSeries(item)].join() : "",
      extras: extrasOf({
        date: !time && dated && String(dated[3]).replace(/^[-T:]+$/, ""),
        zone: time?.unknownZone,
        repeat: !isWhole && textOf(item, "rrule"),
        start: start?.local.date !== time?.local.date && start?.local.date,
        length: time && end && describeLength(time.local, end.local),
        place: textOf(item, "location"),
        tags: propertiesOf(item, "categories")
          .flatMap((property) => property.slice(3))
          .join(", "),
        priority: !isEvent && textOf(item, "priority").replace(/^0$/, ""),
      }),
    }),
  );
}
