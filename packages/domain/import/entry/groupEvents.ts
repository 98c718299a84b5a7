import { groupBy } from "../../lib/groupBy";
import { DATES_MAX, onDates } from "../../repeat/repeatRule";
import { flatMapInTurns, groupInTurns } from "../../time/giveWay";
import { type Extra, type ImportedTask, paragraphs } from "./entry";

/** What all the events say is kept once, and the rest with the dates that it is for. */
function merged<Detail extends Pick<Extra, "text">>(
  events: ImportedTask[],
  detailsOf: (event: ImportedTask) => Detail[],
): Detail[] {
  const all = events.flatMap((event) => detailsOf(event).map((detail) => ({ event, detail })));
  return [...groupBy(all, ({ detail }) => detail.text)].map(([text, same]) => {
    const dates = same.map(({ event }) => event.due?.date).join(", ");
    const needsDates = same.length < events.length && !text.startsWith(dates);
    return { ...same[0].detail, text: needsDates ? `${text} (${dates})` : text };
  });
}

function asRepeat(events: [ImportedTask, ...ImportedTask[]]): ImportedTask[] {
  const [first] = events;
  if (!first.due || events.length === 1) return events;
  const { time } = first.due;
  const { dates: all = [] } = onDates(
    events.flatMap(({ due, repeatRule }) => repeatRule?.dates ?? due?.date ?? []),
  );
  const notes = merged(events, ({ notes: text }) => (text ? [{ text }] : []));
  const extras = merged(events, (event) => event.extras);
  // The last event is the one that stays as the others pass.
  const writtenDate = String(
    events
      .map((event) => event.writtenDate)
      .sort()
      .at(-1),
  );

  return Array.from({ length: Math.ceil(all.length / DATES_MAX) }, (_, index) => {
    const dates = all.slice(index * DATES_MAX, (index + 1) * DATES_MAX);
    return {
      ...first,
      notes: paragraphs(notes.map(({ text }) => text)),
      extras,
      due: { date: String(dates[0]), time },
      repeatRule: dates.length > 1 ? onDates(dates) : null,
      writtenDate,
    };
  });
}

/** Events with the same title and time of day become one task that repeats on their dates. */
export async function groupEvents(tasks: ImportedTask[]): Promise<ImportedTask[]> {
  const parts = await flatMapInTurns(tasks, (task) => [task, ...(task.laterParts ?? [])]);
  const groups = await groupInTurns(parts, (task) =>
    task.isEvent && task.due && (!task.repeatRule || task.repeatRule.dates)
      ? `${task.due.time} ${task.title.toLowerCase()}`
      : task,
  );
  return flatMapInTurns(groups.values(), asRepeat);
}
