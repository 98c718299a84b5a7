import type { SpreadsheetWords } from "../spreadsheetWords";

export const spreadsheet: SpreadsheetWords = {
  title: `title, task, task name, task title, to-do, to-do item, tasks, to-dos, subject, summary,
    action item, action, activity, chore, assignment, event, event name, what`,
  vagueTitle: "name, item, task description, text, content, reminder, description",
  date: `due date, due, due on, due at, due by, date due, next due, next due date, deadline, date,
    when, target date, date time, complete by, start date, end date, start, day`,
  time: "due time, time, start time",
  list: "list, list name, task list, project, project name, category, folder",
  notes: "notes, note, description, task description, details, comments, comment, remarks, content",
  repeat: "repeat, repeats, recurrence, frequency",
  steps: "steps, sub-tasks, checklist",
  payment: "payment",
  done: `done, completed, complete, is done, is completed, is complete, finished, status, state,
    completed at, completed on, date completed`,
  yes: "y, yes, true, done, complete, completed, finished, closed, canceled, cancelled",
  no: "n, no, n/a, na, none, null, never, once, false",
};
