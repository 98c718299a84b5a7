import type { Due } from "../../due/due";
import type { Payment } from "../../payment/paymentSchema";
import type { RepeatRule } from "../../repeat/repeatRule";
import type { RepeatSlot } from "../../repeat/seriesDates";
import type { StepContent } from "../../step/stepSchema";
import type { Moment } from "../../time/timeZone";

export type ImportContext = {
  now: Moment;
  locale: string;
  /** For a file whose dates can be read either way. Left out, the locale decides. */
  isMonthFirst?: boolean;
};

export const EXTRA_KINDS = [
  "title",
  "date",
  "time",
  "zone",
  "repeat",
  "start",
  "deadline",
  "length",
  "place",
  "step",
  "section",
  "tags",
  "priority",
  "person",
  "column",
] as const;
export type ExtraKind = (typeof EXTRA_KINDS)[number];

/** What a task has no field for, or what wasn't understood. It goes into the notes. */
export type Extra = { kind: ExtraKind; text: string };

export type Schedule = {
  due: Due | null;
  repeatRule: RepeatRule | null;
  repeatSlot?: RepeatSlot | null;
};

export type ImportedTask = Schedule & {
  title: string;
  notes: string;
  /** Empty where the file names none. */
  list: string;
  steps: StepContent[];
  payment?: Payment;
  extras: Extra[];
  /** Its date, in a form that is the same whenever and wherever the file is read. */
  writtenDate: string;
  isEvent?: boolean;
  /** For a calendar's series with moved occurrences: the parts that come after this one. */
  laterParts?: ImportedTask[];
};

/** One row or calendar item. Only an open one needs more than its title. */
export type Entry = {
  state: "open" | "done" | "past";
  task: ImportedTask;
  id?: string;
  parentId?: string;
};

/** What a reader makes of a file. Entries are read on demand, so that too many stop it early. */
export type Source = { entries: Iterable<Entry>; name?: string; ambiguousDate?: string };

export type ImportFault = {
  fault:
    | "tooLarge"
    | "tooMany"
    | "tooManyLists"
    | "notUtf8"
    | "empty"
    | "unknown"
    | "quote"
    | "cutOff";
  line?: number;
};

export const importedTask = (known: Partial<ImportedTask>): ImportedTask => ({
  title: "",
  notes: "",
  list: "",
  due: null,
  repeatRule: null,
  steps: [],
  extras: [],
  writtenDate: "",
  ...known,
});

export function extrasOf(texts: { [Kind in ExtraKind]?: string | false | null }): Extra[] {
  const extras: Extra[] = [];
  for (const kind of Object.keys(texts) as ExtraKind[]) {
    const text = texts[kind];
    if (text) extras.push({ kind, text });
  }
  return extras;
}

export const paragraphs = (texts: string[]): string => texts.filter(Boolean).join("\n\n");
