import type { SpreadsheetWords } from "../spreadsheetWords";

export const spreadsheet: SpreadsheetWords = {
  title: "título, tarea, asunto",
  vagueTitle: "nombre",
  date: "fecha, fecha límite, vencimiento",
  time: "hora",
  list: "lista, proyecto, categoría",
  notes: "notas, descripción",
  repeat: "repetición",
  steps: "pasos",
  payment: "pago",
  done: "hecho, estado",
  yes: "sí, verdadero, hecho, hecha, completado, completada",
  no: "no, nunca, ninguno, ninguna, falso",
};
