import type { ImportedTask } from "@packages/domain/import/entry/entry";
import { NOTES_MAX } from "@packages/domain/task/taskSchema";
import type { WallDate } from "@packages/domain/time/wallTime";

import { describeRepeat } from "./describeRepeat";
import type { Translator } from "./translator";

type Found = {
  tasks: (ImportedTask & { isKnown: boolean })[];
  dateCount: number;
  pastCount: number;
  doneCount: number;
};

/** "104 dates with 4 titles. 3 past dates are left out." */
export function describeImport(
  { tasks, dateCount, pastCount, doneCount }: Found,
  { t }: Translator,
) {
  const counts = [
    [dateCount > tasks.length ? "dates" : "tasks", tasks.length],
    ["past", pastCount],
    ["done", doneCount],
    ["known", tasks.filter(({ isKnown }) => isKnown).length],
    ["withExtras", tasks.filter(({ isKnown, extras }) => !isKnown && extras[0]).length],
  ] as const;
  return counts
    .flatMap(([key, count]) => (count > 0 ? t(`imports.${key}`, { count, dates: dateCount }) : []))
    .join(" ");
}

/** "26 dates · next Tue 12 Jan", or "Fri 8 Jan · Every week · 3 steps". */
export function describeImported(task: ImportedTask, today: WallDate, translator: Translator) {
  const { t, formats } = translator;
  const { due, repeatRule, steps } = task;
  const when = due && formats.due(due, today);
  const schedule = repeatRule?.dates
    ? [t("imports.nextOf", { count: repeatRule.dates.length, when })]
    : [when, repeatRule && describeRepeat(repeatRule, translator)];
  return [...schedule, steps[0] && t("imports.steps", { count: steps.length })]
    .filter(Boolean)
    .join(" · ");
}

/** What goes into the notes. It is a warning where the task may remind otherwise than it did. */
export function describeExtras({ extras, notes }: ImportedTask, { t }: Translator) {
  if (notes.length > NOTES_MAX) return { isWarning: true, text: t("imports.notesCut") };
  const unread = extras.find(({ kind }) => ["date", "time", "zone", "repeat"].includes(kind));
  if (unread) return { isWarning: true, text: t("imports.notUnderstood", { text: unread.text }) };
  const kinds = [...new Set(extras.map(({ kind }) => kind))].map((kind) =>
    t(`imports.extra.${kind}`),
  );
  if (kinds[0])
    return { isWarning: false, text: t("imports.inNotes", { kinds: kinds.join(", ") }) };
}
