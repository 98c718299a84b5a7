import type { OwnerView } from "@packages/domain/share/shareProtocol";
import { desc } from "drizzle-orm";

import { forgetTicks, readOutbox, readTicksByTask } from "../../rows/share/shareRows";
import { type Share, shareTicks } from "../../rows/share/shareTables";
import { tasks } from "../../rows/task/taskTables";
import { insertRows } from "../../store/insertRows";
import { isAmong } from "../../store/isAmong";
import type { Tx } from "../../store/store";
import { reopenTask } from "../task/completeTask";
import { completeByLink } from "./completeByLink";
import { type TickedItem, type TimeOfTicks, matchTicksToTasks } from "./matchTicksToTasks";

/** Completes the tasks that have new ticks, and reopens those whose last tick was taken back. */
export async function applyLinkTicks(
  tx: Tx,
  share: Share,
  { seq, tickTimes = {} }: OwnerView,
  items: TickedItem[],
): Promise<void> {
  // Whatever the server's clock says, a new tick was made between the last check and now.
  const timeOf: TimeOfTicks = (tickIds) => {
    const first = Math.min(...tickIds.map((id) => tickTimes[id] ?? tx.now.instant));
    return Math.min(Math.max(first, share.checkedAt ?? first), tx.now.instant);
  };
  const outbox = await readOutbox(tx.db, share.id);
  const unretracted = items.map(({ id, ticks }) => ({
    id,
    ticks: ticks.filter((tick) => !outbox.retract.has(tick)),
  }));
  const shownTicks = await matchTicksToTasks(tx, unretracted, timeOf, seq > share.seq);
  const itemIds = [...shownTicks.keys()];
  const knownTicks = await readTicksByTask(tx.db, share.id, itemIds);
  const newestFirst = await tx.db
    .select({ id: tasks.id, listId: tasks.listId, status: tasks.status })
    .from(tasks)
    .where(isAmong(tasks.id, itemIds))
    .orderBy(desc(tasks.seriesPosition));
  const statuses = new Map(newestFirst.map((task) => [task.id, task.status]));
  const unticked = new Set<string>();

  for (const [taskId, ticks] of shownTicks) {
    const known = new Set(knownTicks.get(taskId));
    const shown = new Set(ticks);
    const fresh = [...shown].filter((id) => !known.has(id));
    // A deleted task can't be reopened, so it keeps its ticks, and is compared again once it is
    // restored.
    const takenBack =
      statuses.get(taskId) === "deleted"
        ? []
        : [...known].filter((id) => !shown.has(id) && !outbox.ticks.has(id));

    await forgetTicks(tx, share.id, takenBack);
    await insertRows(
      tx.db,
      shareTicks,
      fresh.map((id) => ({ shareId: share.id, taskId, id })),
    );
    if (fresh.length > 0) await completeByLink(tx, taskId, timeOf(fresh));
    else if (known.size > 0 && takenBack.length === known.size) unticked.add(taskId);
  }

  // Reopening comes after all completing, because it erases an untouched successor, which may have
  // a new tick among these items. Newest first, so that a series is undone from its end.
  for (const { id, listId } of newestFirst)
    if (unticked.has(id) && listId === share.listId) await reopenTask(tx, id, "link");
}
