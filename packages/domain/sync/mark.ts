import { z } from "zod";

/** What an item that the app wrote says about itself, so that it is understood without its link. */
export type Mark = {
  taskId: string;
  /** When the app created the item, and with which values. See `stamp.ts`. */
  stamp: string;
  /** Empty unless the task is open and repeats. See `repeatCode.ts`. */
  repeat: string;
  /** An event has no tick of its own, so its mark holds the task's. */
  isDone: boolean;
};

const PREFIX = "shuttertick://task/";
// Some calendars turn a note into HTML when it is edited. So line breaks vary, and there is no "&".
const MARK_LINE = new RegExp(
  `(?:\\r?\\n|<br ?/?>){0,2}${PREFIX}([0-9a-f-]{36})\\?sync=([0-9a-z]{21})(?:-(\\d[0-9a-z]+))?(-done)?`,
);

export const markText = ({ taskId, stamp, repeat, isDone }: Mark): string =>
  `${PREFIX}${taskId}?sync=${[stamp, repeat, isDone && "done"].filter(Boolean).join("-")}`;

/** The same for an item and a person's copy of it, and for no two items that the app wrote. It rises with time. */
export const writeOf = ({ taskId, stamp }: Mark): string => stamp + taskId;

export const withMark = (notes: string, mark: Mark | null): string =>
  mark ? `${notes}${notes && "\n\n"}${markText(mark)}` : notes;

export function splitMark(text: string): { notes: string; mark: Mark | null } {
  const [, taskId, stamp, repeat = "", done] = MARK_LINE.exec(text) ?? [];
  return taskId && stamp && z.regexes.uuid().test(taskId)
    ? { notes: text.replace(MARK_LINE, ""), mark: { taskId, stamp, repeat, isDone: Boolean(done) } }
    : { notes: text, mark: null };
}

/** An event's notes after a change to them, or to what their mark holds. */
export function patchedNotes(text: string, patch: Partial<Mark & { notes: string }>): string {
  const { notes, mark } = splitMark(text);
  return withMark(patch.notes ?? notes, mark && { ...mark, ...patch });
}
