import type { SpreadsheetWords } from "../spreadsheetWords";

export const spreadsheet: SpreadsheetWords = {
  title: "titel, aufgabe, aufgaben, aufgabenname, betreff, tätigkeit, was",
  vagueTitle: "bezeichnung, beschreibung",
  date: `zu erledigen bis, fällig, fällig am, fälligkeit, fälligkeitsdatum, frist, datum, termin,
    wann, bis, beginnt am`,
  time: "uhrzeit, zeit, beginnt um",
  list: "liste, projekt, kategorie",
  notes: "notizen, notiz, beschreibung, bemerkung, bemerkungen, kommentar",
  repeat: "wiederholung",
  steps: "schritte, unteraufgaben",
  payment: "zahlung",
  done: "erledigt, erledigt am",
  yes: "j, ja, wahr, erledigt, fertig, abgeschlossen",
  no: "nein, nie, kein, keine, falsch",
};
