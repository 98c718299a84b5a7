import {
  EXTRA_KINDS,
  type ExtraKind,
  type ImportedTask,
} from "@packages/domain/import/entry/entry";
import { fitListName, notesWithExtras } from "@packages/domain/import/entry/fitTask";
import { groupEvents } from "@packages/domain/import/entry/groupEvents";
import { type Reading, listNameOfFile } from "@packages/domain/import/readImport";
import { DAY_MINUTES, NO_REMINDERS } from "@packages/domain/reminder/reminderSet";
import type { TaskDraft } from "@packages/domain/task/taskSchema";
import { mapInTurns } from "@packages/domain/time/giveWay";
import type { Translate } from "@packages/i18n/translate";

import { readLists } from "../../rows/list/listRows";
import { readShares } from "../../rows/share/shareRows";
import type { Db } from "../../store/store";
import { findListNamed } from "../list/listNames";
import { readHasNewDates } from "./knownDates";
import { findKnownTasks } from "./knownTasks";

/** As it would be added: its notes hold its extras, and it names a list. */
export type PreviewTask = ImportedTask & { isKnown: boolean };
export type Reminding = Pick<TaskDraft, "reminders" | "dueKind">;
export type ImportPreview = Awaited<ReturnType<typeof readImportPreview>>;

/** The bin goes out the day before. An event with a time is an appointment. */
function suggestReminding(tasks: ImportedTask[]): Reminding {
  if (!tasks.every(({ isEvent }) => isEvent)) return {};
  return tasks.some(({ due }) => due?.time)
    ? { dueKind: "appointment" }
    : { reminders: { ...NO_REMINDERS, offsets: [DAY_MINUTES] } };
}

/** The app's list for each name in a file. Never a shared one: its link would show the titles. */
export async function readTargetLists(db: Db, tasks: ImportedTask[]) {
  const [lists, shares] = await Promise.all([readLists(db), readShares(db)]);
  return [...new Set(tasks.map(({ list }) => list))].map((name) => {
    const named = findListNamed(lists, name);
    const isShared = shares.some(({ listId }) => listId === named?.id);
    return { name, namedId: named?.id, list: isShared ? undefined : named };
  });
}

export async function readImportPreview(db: Db, reading: Reading, fileName: string, t: Translate) {
  const grouped = await groupEvents(reading.tasks);
  const needsList = grouped.length > 1 && !grouped.some(({ list }) => list);
  const usualList =
    (needsList && (fitListName(reading.name ?? "") || listNameOfFile(fileName))) || "Inbox";
  const labels = Object.fromEntries(
    EXTRA_KINDS.map((kind) => [kind, t(`imports.extra.${kind}`)]),
  ) as Record<ExtraKind, string>;

  const tasks = await mapInTurns(grouped, (task) => ({
    ...task,
    title: task.title || t("imports.untitled"),
    notes: notesWithExtras(task, labels),
    list: task.list || usualList,
  }));
  const lists = await readTargetLists(db, tasks);
  const namedIds = new Map(lists.map(({ name, namedId }) => [name, namedId]));
  const known = await findKnownTasks(db, tasks, (name) => namedIds.get(name));
  const hasNewDates = await readHasNewDates(db);

  return {
    ...reading,
    tasks: tasks.map(
      (task, index): PreviewTask =>
        Object.assign(task, { isKnown: known[index] === true && !hasNewDates(task) }),
    ),
    dateCount: reading.tasks.length,
    lists,
    reminding: suggestReminding(tasks),
  };
}
