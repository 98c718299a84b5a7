import { foldText } from "../../search/foldText";

export const columnKey = (name: string): string =>
  foldText(name.slice(0, 80)).replace(/\(.*\)|[^\p{L}\p{N}]/gu, "");

const names = (list: string) => list.split(",").map(columnKey);

/** What people call a spreadsheet's columns. Where a file has several, the earlier name wins. */
export const COLUMNS = {
  title:
    names(`title, task, task name, task title, to-do, to-do item, tasks, to-dos, subject, summary,
    action item, action, activity, chore, assignment, event, event name, what, titel, aufgabe, aufgaben,
    aufgabenname, betreff, tätigkeit, was, titre, tâche, objet, título, tarea, asunto, titolo, attività,
    oggetto, taak, onderwerp`),
  /** These head all kinds of tables, so they count only alone or beside another of our columns. */
  vagueTitle:
    names(`name, item, task description, text, content, reminder, description, bezeichnung,
    beschreibung, nom, nombre, nome, naam`),
  date: names(`due date, due, due on, due at, due by, date due, next due, next due date, deadline, date,
    when, target date, date time, complete by, zu erledigen bis,
    start date, end date, start, day, fällig, fällig am, fälligkeit, fälligkeitsdatum, frist, datum,
    termin, wann, bis, beginnt am, échéance, date d'échéance, date limite, fecha, fecha límite,
    vencimiento, scadenza, data, vervaldatum`),
  time: names("due time, time, start time, uhrzeit, zeit, beginnt um, heure, hora, ora, tijd"),
  list: names(`list, list name, task list, project, project name, category, folder, liste, projekt,
    kategorie, projet, catégorie, lista, proyecto, categoría, progetto, lijst`),
  notes:
    names(`notes, note, description, task description, details, comments, comment, remarks, content,
    notizen, notiz, beschreibung, bemerkung, bemerkungen, kommentar, remarques, notas, descripción,
    descrizione, notities, omschrijving`),
  repeat: names(`repeat, repeats, recurrence, frequency, wiederholung, répétition, repetición,
    ripetizione, herhaling`),
  steps: names(`steps, sub-tasks, checklist, schritte, unteraufgaben, étapes, pasos, passaggi,
    stappen`),
  done: names(`done, completed, complete, is done, is completed, is complete, finished, status, state,
    completed at, completed on, date completed, erledigt, erledigt am, terminé, statut, hecho, estado,
    fait, fatto, stato, klaar`),
};

export const TODOIST_COLUMNS = names("type, content");
