import { type Due, allDay, dueToText } from "../../due/due";
import { onDates, repeatRuleSchema } from "../../repeat/repeatRule";
import type { Moment } from "../../time/timeZone";
import { wallClockAt } from "../../time/timeZone";
import { wallToMillis } from "../../time/wallTime";
import { scheduleSeries } from "../calendar/scheduleSeries";
import {
  type Entry,
  type ImportContext,
  type Source,
  extrasOf,
  importedTask,
} from "../entry/entry";
import { type ToLocal, betweenZones, findZone } from "../entry/zones";
import { createFullDateReader } from "./fullDate";
import { type Row, type Table, columnOf } from "./parseTable";

const CHECKLIST_ITEM = /([▫▪])\ufe0f?([^▫▪\n]*)\n?/g;
const PRIORITIES: Record<string, string> = { 5: "P1", 3: "P2", 1: "P3" };

const isTrue = (cell: string) => /^(?:true|wahr|vrai|verdadero|vero|waar|y|yes|1)$/i.test(cell);

function readContent(content: string, isChecklist: boolean) {
  if (!isChecklist) return { notes: content };
  return {
    notes: content.replace(CHECKLIST_ITEM, "").trim(),
    steps: [...content.matchAll(CHECKLIST_ITEM)].map(([, mark, title = ""]) => ({
      title,
      isDone: mark === "▪",
    })),
  };
}

/** TickTick adds chosen dates to iCalendar's rules, and parts of its own, which begin with TT_. */
function readRepeat(text: string, start: Due, toLocal: ToLocal, now: Moment) {
  const chosen = /BYDATE=([\d,]+)/i.exec(text)?.[1]?.split(",");
  if (chosen) {
    const dates = [start.date, ...chosen.map((day) => day.replace(/^(\d{4})(\d\d)/, "$1-$2-"))];
    const written = repeatRuleSchema.safeParse(onDates(dates)).data?.dates;
    const left = written?.flatMap((date) =>
      date < start.date ? [] : toLocal({ ...start, date }).date,
    );
    return {
      due: toLocal(start),
      repeatRule: left?.[1] ? onDates(left) : null,
      isWhole: Boolean(left),
    };
  }
  const rrule = /DAILY/i.test(text)
    ? text.replace(/TT_SKIP=WEEKEND(?!,)/i, "BYDAY=MO,TU,WE,TH,FR")
    : text;
  const series = scheduleSeries({ start, rrule, toLocal }, now);
  return series && { ...series, isWhole: series.isWhole && !/TT_/i.test(rrule) };
}

export const isTickTick = ({ keys }: Table): boolean =>
  ["foldername", "listname", "title", "status"].every((key) => keys.includes(key));

/** TickTick's backup, which holds every list. */
export function readTickTick(table: Table, context: ImportContext): Source {
  const { now } = context;
  const title = columnOf(table, "title");
  const list = columnOf(table, "listname");
  const tags = columnOf(table, "tags");
  const content = columnOf(table, "content");
  const checklist = columnOf(table, "ischecklist");
  const startDate = columnOf(table, "startdate");
  const dueDate = columnOf(table, "duedate");
  const repeat = columnOf(table, "repeat");
  const priority = columnOf(table, "priority");
  const status = columnOf(table, "status");
  const timezone = columnOf(table, "timezone");
  const wholeDay = columnOf(table, "isallday");
  const floating = columnOf(table, "isfloating");
  const section = columnOf(table, "columnname");
  const id = columnOf(table, "taskid");
  const parentId = columnOf(table, "parentid");

  const when = (row: Row) => dueDate(row) || startDate(row);
  const { readFull, ambiguousDate } = createFullDateReader(table.rows.map(when), context);

  /** On the clock of the row's zone. Even a whole day is written in UTC, as its midnight. */
  function dateOf(row: Row, cell: string, zone: string): Due | undefined {
    const { written, instant } = readFull(cell) ?? {};
    if (!written?.time) return written;
    const due = wallClockAt(instant ?? wallToMillis({ ...written, time: written.time }), zone);
    const isAllDay = wholeDay(row) ? isTrue(wholeDay(row)) : due.time === "00:00";
    return isAllDay ? allDay(due.date) : due;
  }

  function taskOf(row: Row) {
    const zone = findZone(timezone(row)) ?? now.zone;
    const toLocal = betweenZones(isTrue(floating(row)) ? now.zone : zone, now.zone);
    const due = dateOf(row, when(row), zone);
    const start = startDate(row) === when(row) ? undefined : dateOf(row, startDate(row), zone);
    const series = due && repeat(row) ? readRepeat(repeat(row), due, toLocal, now) : null;
    return importedTask({
      title: title(row),
      list: list(row),
      ...readContent(content(row), !/^n/i.test(checklist(row))),
      due: series?.due ?? (due ? toLocal(due) : null),
      repeatRule: series?.repeatRule ?? null,
      writtenDate: `${due ? dueToText(due) : ""} ${repeat(row)}`.trim(),
      extras: extrasOf({
        date: !due && when(row),
        repeat: !series?.isWhole && repeat(row),
        start: start && dueToText(toLocal(start)).replace("T", " "),
        section: section(row),
        tags: tags(row),
        priority: PRIORITIES[Number(priority(row))],
      }),
    });
  }

  function* entries(): Generator<Entry> {
    for (const row of table.rows) {
      const isOpen = Number(status(row)) === 0;
      const task = isOpen ? taskOf(row) : importedTask({ title: title(row) });
      yield { state: isOpen ? "open" : "done", task, id: id(row), parentId: parentId(row) };
    }
  }
  return { entries: entries(), ambiguousDate };
}
