import Papa from "papaparse";

import { FORMULA } from "./ownCells";

/** Excel takes a file for UTF-8 only by its byte order mark, and wants semicolons where 1.5 is 1,5. */
export function writeCsv(rows: string[][], locale: string): Uint8Array {
  const delimiter = new Intl.NumberFormat(locale).format(1.5).includes(",") ? ";" : ",";
  const csv = Papa.unparse(rows, { delimiter, quotes: true, escapeFormulae: FORMULA });
  return new TextEncoder().encode(`\ufeff${csv}\r\n`);
}
