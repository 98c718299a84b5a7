import { z } from "zod";

const PREFIX = "shuttertick://task/";
// Some calendars turn line breaks into HTML when a note is edited.
const MARK_LINE = new RegExp(`(?:\\r?\\n|<br ?/?>){0,2}${PREFIX}([0-9a-f-]{36})`);

/** Says which task an item was written for, so that a reinstall or a restore finds it again. */
export const markText = (taskId: string): string => PREFIX + taskId;

export const withMark = (notes: string, taskId: string | null): string =>
  taskId ? `${notes}${notes && "\n\n"}${markText(taskId)}` : notes;

export function splitMark(text: string): { notes: string; mark: string | null } {
  const mark = MARK_LINE.exec(text)?.[1];
  return mark && z.regexes.uuid().test(mark)
    ? { notes: text.replace(MARK_LINE, ""), mark }
    : { notes: text, mark: null };
}
