import { type Due, isSameDue } from "../due/due";
import { asAllSynced } from "../task/privateNotes";
import { NOTES_MAX, TITLE_MAX } from "../task/taskSchema";
import { asLine, asParagraphs, truncate } from "../text/typedText";
import { wallClockAt } from "../time/timeZone";
import type { ItemValues, SyncValues } from "./systemItem";

export const FIELDS = ["title", "notes", "due", "isDone"] as const;
export type Field = (typeof FIELDS)[number];

// It reads the same in every language, so changing the language edits nothing.
const NO_TITLE = "—";

export const dueIn = (due: ItemValues["due"], zone: string): Due | null =>
  typeof due === "number" ? wallClockAt(due, zone) : due;

const fitTitle = (text: string): string => truncate(asLine(text), TITLE_MAX) || NO_TITLE;

/** An item's values as a task in `zone` would hold them. */
export const readValues = (values: ItemValues, zone: string): SyncValues => ({
  title: fitTitle(values.title),
  notes: asAllSynced(asParagraphs(values.notes.slice(0, NOTES_MAX)).replace(/\p{Cs}/gu, "")),
  due: dueIn(values.due, zone),
  isDone: values.isDone,
});

export const agreeOn = (field: Field, a: SyncValues, b: SyncValues): boolean =>
  field === "due" ? isSameDue(a.due, b.due) : a[field] === b[field];

export const agree = (a: SyncValues, b: SyncValues): boolean =>
  a.title === b.title && a.notes === b.notes && a.isDone === b.isDone && isSameDue(a.due, b.due);

export const fieldsOf = (patch: Partial<SyncValues>): Field[] =>
  FIELDS.filter((field) => field in patch);

export const isEmpty = (patch: object): boolean => Object.keys(patch).length === 0;

export const pick = (values: SyncValues, fields: Field[]): Partial<SyncValues> =>
  Object.fromEntries(fields.map((field) => [field, values[field]]));
