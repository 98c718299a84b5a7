import type { SpreadsheetWords } from "../spreadsheetWords";

export const spreadsheet: SpreadsheetWords = {
  title: "titolo, attività, oggetto",
  vagueTitle: "nome",
  date: "scadenza, data",
  time: "ora",
  list: "lista, progetto, categoria",
  notes: "descrizione",
  repeat: "ripetizione",
  steps: "passaggi",
  payment: "pagamento",
  done: "fatto, stato",
  yes: "sì, vero, fatto, fatta, completato, completata",
  no: "no, mai, nessuno, nessuna, falso",
};
