import type { SpreadsheetWords } from "../spreadsheetWords";

export const spreadsheet: SpreadsheetWords = {
  title: "titel, taak, onderwerp",
  vagueTitle: "naam",
  date: "vervaldatum, datum",
  time: "tijd",
  list: "lijst",
  notes: "notities, omschrijving",
  repeat: "herhaling",
  steps: "stappen",
  payment: "betaling",
  done: "klaar",
  yes: "ja, waar, klaar, voltooid",
  no: "nee, nooit, geen, onwaar",
};
