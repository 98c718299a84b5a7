import Papa from "papaparse";

import { flatMapInTurns, giveWay, isTurnOver } from "../../time/giveWay";
import type { ImportFault } from "../entry/entry";
import { COLUMNS, TODOIST_COLUMNS, columnKey } from "./columns";

export type Row = string[];
export type Table = { header: Row; keys: string[]; rows: Row[] };

const DELIMITERS = [",", ";", "\t", "|"];
const HEAD = { characters: 20_000, rows: 40 };
// Done tasks don't count towards the limit on tasks, and years of them can be in a file.
const ROWS_MAX = 200_000;

const KNOWN = new Set([...Object.values(COLUMNS).flat(), ...TODOIST_COLUMNS]);

/** How many of our columns a row names, if a title is among them. */
function headerScore(row: Row): number {
  const keys = [...new Set(row.filter(Boolean).map(columnKey))];
  const score = keys.filter((key) => KNOWN.has(key)).length;
  const has = (names: string[]) => keys.some((key) => names.includes(key));
  return has(COLUMNS.title) || (has(COLUMNS.vagueTitle) && (score > 1 || keys.length === 1))
    ? score
    : 0;
}

/** A title or other lines can stand above the header, so it is the header that shows the delimiter. */
function findHeader(text: string) {
  const head = text.slice(0, HEAD.characters);
  let best = { score: 0, delimiter: "", index: 0, header: [] as Row };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<Row>(head, { delimiter, newline: "\n", preview: HEAD.rows });
    data.forEach((header, index) => {
      const score = headerScore(header);
      if (score > best.score) best = { score, delimiter, index, header };
    });
  }
  return best.score > 0 ? best : undefined;
}

/** Row by row, so that it can give way in a long file. */
const parseRows = (csv: string, delimiter: string) =>
  new Promise<Row[] | ImportFault>((resolve, reject) => {
    const rows: Row[] = [];
    Papa.parse<Row>(csv, {
      delimiter,
      newline: "\n",
      // The fast mode would split all the rest anew after each pause.
      fastMode: false,
      step({ data: row, errors }, parser) {
        function refuse(fault: ImportFault) {
          resolve(fault);
          parser.abort();
        }
        // A stray quote does harm only where it swallows the rows after it.
        if (errors.some(({ code }) => code === "MissingQuotes" || row.join().includes("\n")))
          refuse({ fault: "quote", line: [...rows, ""].join("\n").split("\n").length });
        else if (rows.push(row) === ROWS_MAX) refuse({ fault: "tooMany" });
        else if (isTurnOver()) {
          parser.pause();
          giveWay().then(parser.resume).catch(reject);
        }
      },
      complete: () => resolve(rows),
    });
  });

export async function parseTable(text: string): Promise<Table | ImportFault> {
  const found = findHeader(text);
  if (!found) return { fault: "unknown" };
  const { delimiter, index, header } = found;

  // After a space, a quote would not open a cell.
  const isSpaced = header.length > 1 && header.slice(1).every((name) => name.startsWith(" "));
  const csv = isSpaced ? text.replaceAll(`${delimiter} "`, `${delimiter}"`) : text;
  const data = await parseRows(csv, delimiter);
  if ("fault" in data) return data;

  // Empty rows, ruled lines and a repeated header are no tasks.
  const isTask = (row: Row) =>
    row.some((cell, column) => /[^\s`*=_-]/.test(cell) && cell !== header[column]);
  const rows = await flatMapInTurns(data.slice(index + 1), (row) => (isTask(row) ? [row] : []));
  return {
    header,
    keys: header.map(columnKey),
    rows: header.length === 1 ? rows.map((row) => [row.join(delimiter)]) : rows,
  };
}

/** Where the first of these columns is that the table has, or -1. */
export const indexOfColumn = ({ keys }: Pick<Table, "keys">, names: string[]): number =>
  keys.indexOf(names.find((name) => keys.includes(name)) ?? "?");

export const cellAt = (index: number) => (row: Row) =>
  index < 0 ? "" : (row[index]?.trim() ?? "");

/** Gives a function that reads that column's cell of a row. */
export const columnOf = (table: Table, ...names: string[]) => cellAt(indexOfColumn(table, names));
