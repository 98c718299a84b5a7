import { seriesOf, stepsBetween } from "@packages/domain/repeat/instanceIds";
import { successorSlot } from "@packages/domain/repeat/occurrences";
import { momentAt } from "@packages/domain/time/timeZone";
import type { Instant } from "@packages/domain/time/wallTime";

import { readSeries } from "../../queries/repeat/readSeries";
import { UNEDITED, requireTask, updateTasks } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import { isAmong } from "../../store/isAmong";
import type { Tx } from "../../store/store";
import { createSuccessor } from "../repeat/successor";
import { completeByLink } from "./completeByLink";

export type TickedItem = { id: string; ticks: string[] };
export type TimeOfTicks = (tickIds: string[]) => Instant;

/**
 * A link can show a tick on an instance of a repeat that a restore or an Undo has taken from the
 * phone. This finds the task that stands for it, or makes it again after the series' open task,
 * which is then `previousId`. `doneAt` tells when a task was ticked, if the link shows that.
 */
async function recoverInstance(
  tx: Tx,
  itemId: string,
  doneAt: (taskId: string) => Instant | undefined,
): Promise<{ id: string; previousId?: string } | null> {
  const series = await readSeries(tx.db, seriesOf(itemId));
  const same = series.findLast(({ id }) => stepsBetween(id, itemId) === 0);
  if (same) return { id: same.id };

  const newest = series.at(-1);
  if (newest?.status !== "open") return null;
  const steps = stepsBetween(newest.id, itemId);
  if (steps < 0) return null;

  const previous = await requireTask(tx.db, newest.id);
  const at = doneAt(previous.id);
  const doneOn = at === undefined ? (previous.due ?? tx.now) : momentAt(at, tx.now.zone);
  let slot = successorSlot(previous, doneOn.date);
  for (let step = 1; slot && step < steps; step++)
    slot = successorSlot({ ...previous, due: slot, repeatSlot: slot }, slot.date);
  if (!slot) return null;

  const id = await createSuccessor(tx, previous, slot, steps, itemId);
  await updateTasks(tx, [previous], { successorId: id, ...UNEDITED });
  return { id, previousId: previous.id };
}

/** The items' ticks by task. `isTakeover` says that the link has gone on without this phone. */
export async function matchTicksToTasks(
  tx: Tx,
  items: TickedItem[],
  timeOf: TimeOfTicks,
  isTakeover: boolean,
): Promise<Map<string, string[]>> {
  const itemIds = items.map(({ id }) => id);
  const rows = await tx.db.select({ id: tasks.id }).from(tasks).where(isAmong(tasks.id, itemIds));
  const taskIds = new Set(rows.map(({ id }) => id));
  const byTask = new Map(
    items.filter(({ id }) => taskIds.has(id)).map(({ id, ticks }) => [id, ticks]),
  );
  function doneAt(taskId: string) {
    const ticks = byTask.get(taskId);
    return ticks?.length ? timeOf(ticks) : undefined;
  }

  const missing = items.filter(({ id, ticks }) => !taskIds.has(id) && ticks.length > 0);
  missing.sort((a, b) => seriesOf(a.id).localeCompare(seriesOf(b.id)) || stepsBetween(b.id, a.id));
  for (const { id, ticks } of missing) {
    const task = await recoverInstance(tx, id, doneAt);
    if (!task) continue;
    byTask.set(task.id, [...(byTask.get(task.id) ?? []), ...ticks]);
    // The one before was done so long ago that it has left the link.
    if (isTakeover && task.previousId && !byTask.has(task.previousId))
      await completeByLink(tx, task.previousId, timeOf(ticks));
  }
  return byTask;
}
