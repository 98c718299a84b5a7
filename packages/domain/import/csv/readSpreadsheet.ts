import { type Due, allDay, dueToText } from "../../due/due";
import { memoize } from "../../lib/memoize";
import { wallClockAt } from "../../time/timeZone";
import {
  type Entry,
  type Extra,
  type ImportContext,
  type Schedule,
  type Source,
  extrasOf,
  importedTask,
} from "../entry/entry";
import { COLUMNS, saysDone, saysNothing } from "./columns";
import { readDateInWords } from "./dateInWords";
import { createFullDateReader } from "./fullDate";
import { readPaymentCell, readRepeatCell, readStepsCell, withoutApostrophe } from "./ownCells";
import { type Row, type Table, cellAt, indexOfColumn } from "./parseTable";

/** Any table with a column of titles, such as our own export. */
export function readSpreadsheet(table: Table, context: ImportContext): Source {
  const { now } = context;
  const unused: string[] = [...table.keys];
  const taken = new Set<number>();
  function take(names: string[]) {
    const index = indexOfColumn({ keys: unused }, names);
    if (index >= 0) unused[index] = "";
    taken.add(index);
    const cell = cellAt(index);
    return (row: Row) => withoutApostrophe(cell(row));
  }
  const title = take([...COLUMNS.title, ...COLUMNS.vagueTitle]);
  const date = take(COLUMNS.date);
  const time = take(COLUMNS.time);
  const list = take(COLUMNS.list);
  const notes = take(COLUMNS.notes);
  const repeat = take(COLUMNS.repeat);
  const steps = take(COLUMNS.steps);
  const paymentName = table.header[indexOfColumn(table, COLUMNS.payment)]?.trim();
  const paymentCell = take(COLUMNS.payment);
  const statusIndex = indexOfColumn({ keys: unused }, COLUMNS.done);
  const done = cellAt(statusIndex);

  const { readFull, ambiguousDate } = createFullDateReader(table.rows.map(date), context);
  const readWords = memoize((text) => readDateInWords(text, context));

  function readDate(cell: string): Schedule | undefined {
    const { written, instant } = readFull(cell) ?? {};
    if (!written) return readWords(cell);
    // Spreadsheets and databases write a plain day as its midnight.
    if (written.time === "00:00") return { due: allDay(written.date), repeatRule: null };
    return { due: instant ? wallClockAt(instant, now.zone) : written, repeatRule: null };
  }

  /** A bare number may as well be a length. */
  const readTime = (cell: string) =>
    /\D/.test(cell) && readFull(`${now.date} ${cell}`)?.written.time;

  function readRepeat(cell: string, due: Due | null) {
    const coded = readRepeatCell(cell, due);
    if (coded) return coded;
    const read = readWords(cell);
    if (!read?.repeatRule) return;
    if (!due) return { repeatSlot: null, ...read };
    const time = due.time ?? read.due?.time ?? null;
    return { due: { ...due, time }, repeatRule: read.repeatRule, repeatSlot: null };
  }

  const otherCells = (row: Row) =>
    row.flatMap((cell, index): Extra | [] => {
      if (taken.has(index) || !cell.trim()) return [];
      // A status such as "waiting" is worth keeping, and "no" isn't.
      if (index === statusIndex && saysNothing(done(row))) return [];
      const name = table.header[index]?.trim();
      return { kind: "column", text: name ? `${name}: ${cell.trim()}` : cell.trim() };
    });

  function taskOf(row: Row) {
    const [dateCell, timeCell, repeatCell] = [date(row), time(row), repeat(row)];
    const schedule = readDate(dateCell);
    const clock = schedule?.due && readTime(timeCell);
    const due = schedule?.due
      ? { date: schedule.due.date, time: clock || schedule.due.time }
      : null;
    const repeating = repeatCell ? readRepeat(repeatCell, due) : undefined;
    const payment = readPaymentCell(paymentCell(row));
    const unread = extrasOf({
      date: !schedule && !saysNothing(dateCell) && dateCell,
      time: !clock && !saysNothing(timeCell) && timeCell,
      repeat: !repeating && !saysNothing(repeatCell) && repeatCell,
      column: !payment && paymentCell(row) && `${paymentName}: ${paymentCell(row)}`,
    });
    return importedTask({
      title: title(row),
      list: list(row),
      notes: notes(row),
      steps: readStepsCell(steps(row)),
      payment,
      due,
      repeatRule: schedule?.repeatRule ?? null,
      repeatSlot: schedule?.repeatSlot && { ...schedule.repeatSlot, time: due?.time ?? null },
      ...repeating,
      writtenDate: due && !ambiguousDate && readFull(dateCell) ? dueToText(due) : dateCell,
      extras: unread.concat(otherCells(row)),
    });
  }

  function* entries(): Generator<Entry> {
    for (const row of table.rows)
      yield saysDone(done(row)) || readFull(done(row))
        ? { state: "done", task: importedTask({}) }
        : { state: "open", task: taskOf(row) };
  }
  return { entries: entries(), ambiguousDate };
}
