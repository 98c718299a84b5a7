import { memoize } from "../lib/memoize";
import { flatMapInTurns, giveWay, groupInTurns } from "../time/giveWay";
import { isCalendar, readCalendar } from "./calendar/readCalendar";
import { parseTable } from "./csv/parseTable";
import { readSpreadsheet } from "./csv/readSpreadsheet";
import { isTickTick, readTickTick } from "./csv/readTickTick";
import { isTodoist, readTodoist } from "./csv/readTodoist";
import { decodeText } from "./decodeText";
import type { Entry, ImportContext, ImportFault, ImportedTask, Source } from "./entry/entry";
import { fitListName, fitTask } from "./entry/fitTask";
import { nestEntries } from "./entry/nestEntries";
import { IMPORT_MAX_LISTS, IMPORT_MAX_TASKS, isTooLarge } from "./importFile";

export type Reading = Omit<Source, "entries"> & {
  /** The open top-level tasks, before events are grouped. */
  tasks: ImportedTask[];
  doneCount: number;
  pastCount: number;
};

async function sourceOf(bytes: Uint8Array, context: ImportContext): Promise<Source | ImportFault> {
  if (isTooLarge(bytes.length)) return { fault: "tooLarge" };
  const text = await decodeText(bytes);
  if (text === undefined || text.includes("\0")) return { fault: "notUtf8" };
  if (!text.trim()) return { fault: "empty" };
  await giveWay();
  if (isCalendar(text)) return readCalendar(text, context.now);

  const table = await parseTable(text);
  if ("fault" in table) return table;
  await giveWay();
  if (isTickTick(table)) return readTickTick(table, context);
  if (isTodoist(table)) return readTodoist(table, context);
  return readSpreadsheet(table, context);
}

/** Reads a file from Todoist, TickTick, a calendar or a spreadsheet. Its content says which. */
export async function readImport(
  bytes: Uint8Array,
  context: ImportContext,
): Promise<Reading | ImportFault> {
  const source = await sourceOf(bytes, context);
  if ("fault" in source) return source;

  const entries: Entry[] = [];
  let openCount = 0;
  for (const entry of source.entries) {
    if (entry.state === "open" && ++openCount > IMPORT_MAX_TASKS) return { fault: "tooMany" };
    entries.push(entry);
    await giveWay();
  }

  const byState = await groupInTurns(nestEntries(entries), ({ state }) => state);
  const listName = memoize(fitListName);
  const lists = new Set<string>();
  const tasks = await flatMapInTurns(byState.get("open") ?? [], ({ task }) => {
    const fitted = Object.assign(fitTask(task), { list: listName(task.list) });
    if (!fitted.title && !fitted.due && fitted.steps.length === 0) return [];
    lists.add(fitted.list);
    return [fitted];
  });
  if (lists.size > IMPORT_MAX_LISTS) return { fault: "tooManyLists" };

  const { name, ambiguousDate } = source;
  return {
    tasks,
    name,
    ambiguousDate,
    doneCount: byState.get("done")?.length ?? 0,
    pastCount: byState.get("past")?.length ?? 0,
  };
}

/** "Bins" for "bins-2027 (1).ics", and "Home" for Todoist's "Home [6Xq2].csv". */
export function listNameOfFile(fileName: string): string {
  const base = fileName.replace(/\.\w+$/, "");
  const name =
    base
      .replace(/\[\w+\]/, "")
      .replace(/[_-]+/g, " ")
      .replace(/(?: +\(\d+\)| +\d{4}[\d ]*)* *$/, "") || base;
  return fitListName(name.charAt(0).toUpperCase() + name.slice(1));
}
