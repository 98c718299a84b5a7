import { dueToText } from "../../due/due";
import { groupBy } from "../../lib/groupBy";
import { giveWay, groupInTurns } from "../../time/giveWay";
import type { Moment } from "../../time/timeZone";
import {
  type Entry,
  type ImportFault,
  type ImportedTask,
  type Source,
  importedTask,
} from "../entry/entry";
import { createTimeReader } from "./calendarTimes";
import { type Component, parseCalendar, propertiesOf, propertyOf, textOf } from "./parseCalendar";
import { type CalendarContext, readItem, writtenSeries } from "./readItem";

export const isCalendar = (text: string): boolean =>
  /^ *begin:v(?:calendar|event|todo)\s*$/im.test(text.slice(0, 1000).split('"', 1).join());

function isClosed(item: Component): boolean {
  const status = textOf(item, "status");
  if (status) return /^(?:completed|cancelled)$/i.test(status);
  return textOf(item, "completed") !== "" || textOf(item, "percent-complete") === "100";
}

/** A file can hold an item as it was before a change, too. */
function newest(versions: Component[]): Component[] {
  const sequenceOf = (item: Component) => Number(textOf(item, "sequence")) || 0;
  const last = versions.reduce((most, item) => Math.max(most, sequenceOf(item)), -Infinity);
  return versions.filter((item) => sequenceOf(item) === last);
}

const dueText = ({ due }: ImportedTask) => (due ? dueToText(due) : "");

/** Each of the `changes` moves, completes or cancels one occurrence. */
function entryOf(item: Component, changes: Component[], context: CalendarContext): Entry {
  const title = textOf(item, "summary");
  const id = textOf(item, "uid");
  const parent = propertiesOf(item, "related-to").find(([, { reltype = "parent" }]) =>
    /^parent$/i.test(reltype),
  );
  // Among events, the same property only links the halves of a series that was split.
  const ids = item[0] === "vtodo" && { id, parentId: parent && String(parent[3]) };
  if (isClosed(item)) return { ...ids, state: "done", task: importedTask({ title }) };

  const replaced = changes.flatMap((change) => propertiesOf(change, "recurrence-id"));
  const moved = changes
    .flatMap((change) => (isClosed(change) ? [] : readItem(change, [], context)))
    .map((task) => ({ ...task, title: task.title || title }));
  // Moves that have passed count too, so that the series is known again on a later day.
  const starts = [item, ...changes].map((each) => propertyOf(each, "dtstart")?.[3]);
  const writtenDate = [...starts, ...writtenSeries(item)].join();
  const [first, ...laterParts] = [...readItem(item, replaced, context), ...moved]
    .map((task) => (changes[0] ? { ...task, writtenDate } : task))
    .sort((a, b) => (dueText(a) < dueText(b) ? -1 : 1));
  if (!first) return { ...ids, state: "past", task: importedTask({ title }) };
  return { ...ids, state: "open", task: laterParts[0] ? { ...first, laterParts } : first };
}

/** Each group is the items that share an id. */
function* entriesOf(
  groups: Iterable<[Component, ...Component[]]>,
  context: CalendarContext,
): Generator<Entry> {
  for (const related of groups) {
    if (related.length === 1) {
      yield entryOf(related[0], [], context);
      continue;
    }
    const versions = groupBy(related, (item) => textOf(item, "recurrence-id"));
    const current = [...versions.values()].flatMap(newest);
    const changes = current.filter((item) => propertyOf(item, "recurrence-id"));
    const series = current.filter((item) => !propertyOf(item, "recurrence-id"));
    for (const item of series[0] ? series : changes)
      yield entryOf(item, item === series[0] ? changes : [], context);
  }
}

/** iCalendar's events and to-dos. */
export async function readCalendar(text: string, now: Moment): Promise<Source | ImportFault> {
  const components = await parseCalendar(text);
  const [calendar] = components ?? [];
  if (!components || !calendar) return { fault: "cutOff" };

  await giveWay();
  const items = components.filter(([name]) => name === "vevent" || name === "vtodo");
  if (/^cancel$/i.test(textOf(calendar, "method")))
    return { entries: items.map(() => ({ state: "done", task: importedTask({}) })) };
  const groups = await groupInTurns(items, (item) => textOf(item, "uid") || item);
  await giveWay();
  return {
    name: textOf(calendar, "x-wr-calname"),
    entries: entriesOf(groups.values(), { now, readTimes: createTimeReader(components, now.zone) }),
  };
}
