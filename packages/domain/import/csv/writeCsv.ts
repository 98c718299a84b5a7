import Papa from "papaparse";

import { mapInTurns } from "../../time/giveWay";
import { FORMULA } from "./ownCells";

/** Excel takes a file for UTF-8 only by its byte order mark, and wants semicolons where 1.5 is 1,5. */
export async function writeCsv(rows: string[][], locale: string): Promise<Uint8Array> {
  const delimiter = new Intl.NumberFormat(locale).format(1.5).includes(",") ? ";" : ",";
  const format = { delimiter, quotes: true, escapeFormulae: FORMULA };
  const lines = await mapInTurns(rows, (row) => Papa.unparse([row], format));
  return new TextEncoder().encode(`\ufeff${lines.join("\r\n")}\r\n`);
}
