import { dueToText } from "@packages/domain/due/due";
import type { ImportContext } from "@packages/domain/import/entry/entry";
import { groupEvents } from "@packages/domain/import/entry/groupEvents";
import { readImport } from "@packages/domain/import/readImport";
import { momentAt } from "@packages/domain/time/timeZone";

const now = momentAt(Date.parse("2027-01-07T09:30+01:00"), "Europe/Berlin");

/** Reads a file on Thursday 7 January 2027 at 09:30 in Berlin. */
export const readingOf = (file: string | Uint8Array, context?: Partial<ImportContext>) =>
  readImport(typeof file === "string" ? Buffer.from(file) : file, {
    now,
    locale: "en-GB",
    ...context,
  });

/** Its tasks as the preview lists them, with each due date as text. */
export async function tasksOf(...input: Parameters<typeof readingOf>) {
  const reading = await readingOf(...input);
  if ("fault" in reading) throw new Error(reading.fault);
  return (await groupEvents(reading.tasks)).map((task) => ({
    ...task,
    due: task.due && dueToText(task.due),
  }));
}
