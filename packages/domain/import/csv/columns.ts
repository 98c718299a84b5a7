import { foldText } from "../../search/foldText";
import { LANGUAGES } from "../../suggestion/languages/languages";
import type { SpreadsheetWords } from "../../suggestion/languages/spreadsheetWords";

export const columnKey = (name: string): string =>
  foldText(name.slice(0, 80)).replace(/\(.*\)|[^\p{L}\p{N}]/gu, "");

const wordsFor = (kind: keyof SpreadsheetWords) =>
  LANGUAGES.flatMap(({ spreadsheet }) => spreadsheet[kind].split(/,\s+/));

const names = (column: keyof SpreadsheetWords) => wordsFor(column).map(columnKey);

/** The names of each column, in all languages. */
export const COLUMNS = {
  title: names("title"),
  vagueTitle: names("vagueTitle"),
  date: names("date"),
  time: names("time"),
  list: names("list"),
  notes: names("notes"),
  repeat: names("repeat"),
  steps: names("steps"),
  payment: names("payment"),
  done: names("done"),
};

export const TODOIST_COLUMNS = ["type", "content"];

const YES = new Set([..."x✓✔☑✅1", ...wordsFor("yes").map(foldText)]);
const NO = new Set(["", "-", "0", ...wordsFor("no").map(foldText)]);

export const saysDone = (cell: string) => YES.has(foldText(cell));
export const saysNothing = (cell: string) => NO.has(foldText(cell));
