import type { SpreadsheetWords } from "../spreadsheetWords";

export const spreadsheet: SpreadsheetWords = {
  title: "titre, tâche, objet",
  vagueTitle: "nom",
  date: "échéance, date d'échéance, date limite",
  time: "heure",
  list: "liste, projet, catégorie",
  notes: "remarques",
  repeat: "répétition",
  steps: "étapes",
  payment: "paiement",
  done: "terminé, statut, fait",
  yes: "o, oui, vrai, fait, terminé, terminée",
  no: "non, jamais, aucun, aucune, faux",
};
