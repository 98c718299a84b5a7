import { allDay } from "@packages/domain/due/due";
import { groupBy } from "@packages/domain/lib/groupBy";
import { INBOX_ID } from "@packages/domain/list/builtIns";
import {
  type DueKind,
  NO_REMINDERS,
  type ReminderSet,
} from "@packages/domain/reminder/reminderSet";
import { seriesOf } from "@packages/domain/repeat/instanceIds";
import { firstDue, slotFor } from "@packages/domain/repeat/seriesDates";
import type { ChangeSource } from "@packages/domain/task/taskHistory";
import { type TaskDraft, taskDraftSchema } from "@packages/domain/task/taskSchema";
import { min, sql } from "drizzle-orm";

import { openIn } from "../../queries/list/listQueries";
import { requirePro } from "../../queries/pro/proGate";
import { insertWholeTasks } from "../../rows/content/taskParts";
import { lists } from "../../rows/list/listTables";
import { readDefaultReminders } from "../../rows/reminder/reminderSettings";
import { recordForEach } from "../../rows/task/taskHistory";
import { tasks } from "../../rows/task/taskTables";
import { readInBatches } from "../../store/batches";
import { isAmong } from "../../store/isAmong";
import { neighbouringIds } from "../../store/neighbouringIds";
import type { Db, Tx } from "../../store/store";
import { requireProForCustom } from "../reminder/replaceReminders";

async function alreadySaved(db: Db, drafts: TaskDraft[]): Promise<Set<string>> {
  const saved = await readInBatches(
    drafts.flatMap((draft) => draft.id ?? []),
    (ids) => db.select({ id: tasks.id }).from(tasks).where(isAmong(tasks.id, ids)),
  );
  return new Set(saved.map((task) => task.id));
}

/** For the Inbox and each of these lists that exists, the `sortIndex` of its first open task. */
async function readListTops(db: Db, listIds: string[]): Promise<Map<string, number | null>> {
  const top = db
    .select({ top: min(tasks.sortIndex) })
    .from(tasks)
    .where(openIn(lists.id));
  const rows = await db
    .select({ id: lists.id, top: sql<number | null>`${top}` })
    .from(lists)
    .where(isAmong(lists.id, [...new Set([INBOX_ID, ...listIds])]));
  return new Map(rows.map(({ id, top }) => [id, top]));
}

/** Loads and compiles the check of a draft, which would hold up the first save after a launch. */
export const warmUpSaving = (): void => void taskDraftSchema.parse({ title: "Warm up" });

/** Puts the tasks, in order, at the top of their lists. One whose list is gone goes to the Inbox. */
export async function createTasks(
  tx: Tx,
  input: TaskDraft[],
  source: ChangeSource = "app",
): Promise<string[]> {
  const newId = neighbouringIds();
  const [listTops, defaults, saved] = await Promise.all([
    readListTops(
      tx.db,
      input.flatMap((draft) => draft.listId ?? []),
    ),
    readDefaultReminders(tx.db),
    alreadySaved(tx.db, input),
  ]);
  const documentDefaults: Partial<Record<DueKind, ReminderSet>> = {};
  for (const { dueKind } of input)
    if (dueKind) documentDefaults[dueKind] ??= await readDefaultReminders(tx.db, dueKind);
  const usualFor = (kind?: DueKind) => (kind && documentDefaults[kind]) ?? defaults;
  const drafts = input.map((each) => {
    const { id = newId(), listId, dueKind, ...draft } = taskDraftSchema.parse(each);
    const { repeatRule } = draft;
    const due = draft.due ?? (repeatRule && firstDue(repeatRule, allDay(tx.now.date), tx.now));
    // What sync brings in is already announced by the app that it came from.
    const reminders =
      draft.reminders ?? (due && source !== "sync" ? usualFor(dueKind) : NO_REMINDERS);
    return { ...draft, id, due, reminders, listId: listTops.has(listId) ? listId : INBOX_ID };
  });
  for (const [kind, ofKind] of groupBy(input, (draft) => draft.dueKind))
    await requireProForCustom(
      tx.db,
      ofKind.flatMap((draft) => draft.reminders ?? []),
      usualFor(kind),
    );
  if (drafts.some((draft) => draft.place)) await requirePro(tx.db, "places");
  const fresh = drafts.filter((draft) => !saved.has(draft.id));
  const tops = [...new Set(fresh.map((draft) => draft.listId))].flatMap(
    (listId) => listTops.get(listId) ?? [],
  );
  const firstIndex = (tops.length > 0 ? Math.min(...tops) : 0) - fresh.length;

  await insertWholeTasks(
    tx,
    fresh.map((draft, position) => ({
      ...draft,
      // An instance that sync brings back under its old id joins its series again.
      seriesId: seriesOf(draft.id),
      repeatSlot: draft.repeatRule && draft.due && slotFor(draft.repeatRule, draft.due),
      sortIndex: firstIndex + position,
      createdAt: tx.now.instant,
      updatedAt: tx.now.instant,
    })),
  );
  await recordForEach(tx, fresh, { kind: "created" }, source);
  return drafts.map((draft) => draft.id);
}

export async function createTask(tx: Tx, draft: TaskDraft, source?: ChangeSource): Promise<string> {
  const [id] = await createTasks(tx, [draft], source);
  return id as string;
}
