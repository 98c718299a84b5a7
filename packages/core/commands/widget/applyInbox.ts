import { readTypedEntry } from "@packages/domain/quickAdd/readTypedEntry";
import { NOTES_MAX, TITLE_MAX, titleSchema } from "@packages/domain/task/taskSchema";
import { shorten } from "@packages/domain/text/shorten";
import { momentAt } from "@packages/domain/time/timeZone";
import { DAY_MS } from "@packages/domain/time/wallTime";
import { type AddAction, type TickAction, readAction } from "@packages/domain/widget/action";
import type { Inbox } from "@packages/platform/widgets";
import { desc, inArray, lt } from "drizzle-orm";

import { readTypingContext } from "../../queries/quickAdd/typingContext";
import { findOpenInstance } from "../../queries/repeat/findOpenInstance";
import type { Task } from "../../rows/task/taskTables";
import { settledActions } from "../../rows/widget/widgetTables";
import { batches } from "../../store/batches";
import type { Db, Tx } from "../../store/store";
import { completeTask } from "../task/completeTask";
import { createTask } from "../task/createTasks";

const REMEMBERED_MS = 365 * DAY_MS;
const TOLD_TO_THE_WATCH = 50;

export async function readRecentlySettled(db: Db): Promise<string[]> {
  const rows = await db
    .select()
    .from(settledActions)
    .orderBy(desc(settledActions.seenAt))
    .limit(TOLD_TO_THE_WATCH);
  return rows.map(({ id }) => id);
}

/** Records these actions as applied, and returns the ids of those that already were. */
async function settle({ db, now }: Tx, allIds: string[]): Promise<Set<string>> {
  const known = new Set<string>();
  const seenAt = now.instant;
  for (const ids of batches(allIds)) {
    const rows = await db.select().from(settledActions).where(inArray(settledActions.id, ids));
    for (const { id } of rows) known.add(id);
    await db
      .insert(settledActions)
      .values(ids.map((id) => ({ id, seenAt })))
      .onConflictDoUpdate({ target: settledActions.id, set: { seenAt } });
  }
  await db.delete(settledActions).where(lt(settledActions.seenAt, seenAt - REMEMBERED_MS));
  return known;
}

/**
 * Completes the task, or returns it still open if it has been set to ask for proof since the widget
 * was drawn.
 */
async function tick(tx: Tx, { taskId, occurrence, source, at }: TickAction): Promise<Task[]> {
  const task = await findOpenInstance(tx.db, taskId, occurrence);
  if (task?.requireProof && source === "widget") return [task];
  // A watch's clock can be ahead.
  await completeTask(tx, taskId, { source, occurrence, at: Math.min(at, tx.now.instant) });
  return [];
}

/** "Tomorrow" counts from when it was said. */
async function add(tx: Tx, { text, at }: AddAction, locale: string): Promise<void> {
  const now = momentAt(Math.min(at, tx.now.instant), tx.now.zone);
  const said = text.trim().slice(0, NOTES_MAX);
  const entry = readTypedEntry(said, { now, locale, ...(await readTypingContext(tx.db, true)) });
  const draft =
    entry.title.length > TITLE_MAX ? { ...entry, title: shorten(entry.title), notes: said } : entry;
  if (titleSchema.safeParse(draft.title).success) await createTask(tx, draft, "shortcut");
}

/**
 * Applies each action once, in the order of the taps: its id is recorded in the same transaction.
 * Gives the tasks that stay open for want of a proof photo.
 */
export async function applyInbox(tx: Tx, inbox: Inbox, locale: string): Promise<Task[]> {
  const known = await settle(tx, Object.keys(inbox));
  const actions = Object.entries(inbox)
    .flatMap(([id, json]) => (!known.has(id) && readAction(json)) || [])
    .sort((a, b) => a.at - b.at);

  const needingProof: Task[] = [];
  for (const action of actions) {
    if (action.kind === "add") await add(tx, action, locale);
    else needingProof.push(...(await tick(tx, action)));
  }
  return needingProof;
}
