import { groupBy } from "../lib/groupBy";
import { seriesOf, stepsBetween } from "../repeat/instanceIds";
import { successorSlot } from "../repeat/occurrences";
import { type Link, type SyncTask, hasTask, newLink, valuesOf } from "./link";
import { syncedAs } from "./mergeValues";
import type { Operation, Schedule } from "./operation";
import type { Pairing } from "./pairUp";
import { planImport } from "./planCreations";
import { hasHadNoTick, readRepeatCode } from "./repeatCode";
import { type Sides, linkOf } from "./sides";
import { dueIn } from "./syncValues";
import type { MarkedItem, SystemItem } from "./systemItem";

function scheduleOf({ now }: Sides, { values, editedAt, mark }: MarkedItem): Schedule {
  const due = dueIn(values.due, now.zone);
  return { due, updatedAt: editedAt ?? now.instant, ...readRepeatCode(mark.repeat, due) };
}

/** A task that was only just made counts as unedited, so that it takes all from its item. */
function linkTo(sides: Sides, item: MarkedItem, task: SyncTask, schedule?: Schedule): Link {
  const made = schedule && { ...valuesOf(task, sides.kind), due: schedule.due, isDone: false };
  const link = newLink(sides.kind, task.id, "app", made && syncedAs(made, made, sides.now.zone));
  return linkOf(sides, { link, item, task }, "linked");
}

/** A later instance shows that this one was done, unless its item says that it was reopened. */
const wasDone = (item?: SystemItem) => !item?.mark?.stamp || hasHadNoTick(item.mark.repeat);

type Known = { itemOfTask: Map<string, SystemItem>; toDo: Set<SystemItem> };

function planInstance(
  sides: Sides,
  item: MarkedItem,
  { itemOfTask, toDo }: Known,
): Operation | null {
  const { taskId } = item.mark;
  const series = sides.series.get(seriesOf(taskId)) ?? [];
  const living = series.filter(({ status }) => status !== "deleted");
  const stepsFrom = ({ id }: SyncTask) => stepsBetween(id, taskId);
  const schedule = scheduleOf(sides, item);

  const same = living.findLast((task) => stepsFrom(task) === 0 && !itemOfTask.has(task.id));
  if (same) {
    const taken = same.isUntouchedSuccessor ? schedule : undefined;
    const link = linkTo(sides, item, same, taken);
    return { type: "linkInstance", link, task: same, schedule: taken };
  }

  const isNewest = living.every((task) => stepsFrom(task) > 0);
  const task = isNewest ? living.findLast(({ repeatRule }) => repeatRule) : undefined;
  if (task?.status === "open" && !task.successorId && successorSlot(task, sides.now.date)) {
    const link = linkTo(sides, item, task, schedule);
    const completes = wasDone(itemOfTask.get(task.id));
    return { type: "continueRepeat", link, task, steps: stepsFrom(task), schedule, completes };
  }

  if (!toDo.has(item)) return null;
  const imported = planImport(sides, item, taskId);
  if (!isNewest) return { ...imported, completes: wasDone(item) };
  if (series.at(-1)?.status !== "deleted") return { ...imported, schedule };
  return { type: "saveLink", link: { ...imported.link, state: "taskDeleted", restsFrom: null } };
}

/**
 * A restore or a reinstall sets a repeat back, while the items of its later instances remain. They
 * join their series, where they would otherwise come in as tasks beside it. Each step builds on the
 * one before, so a plan holds one for each series.
 */
export function planRepeats(sides: Sides, { appItems, newItems, pairs }: Pairing): Operation[] {
  // What is done was dealt with after the last search.
  const marked = appItems.filter(({ values }) => sides.searched || !values.isDone);
  if (marked.length === 0) return [];
  const itemOfTask = new Map(pairs.filter(hasTask).map(({ task, item }) => [task.id, item]));
  const toDo = new Set(newItems);

  return [...groupBy(marked, ({ mark }) => seriesOf(mark.taskId))].flatMap(([id, items]) => {
    const series = sides.series.get(id) ?? [];
    if (!series.some((task) => task.repeatRule) && !items.some(({ mark }) => mark.repeat))
      return [];
    const withoutItem = series.filter((task) => !itemOfTask.has(task.id));
    const oldestFirst = items.sort((a, b) => stepsBetween(b.mark.taskId, a.mark.taskId));
    // A daily repeat leaves hundreds of items that are over, and need no task.
    const matters = (item: MarkedItem) =>
      toDo.has(item) ||
      item === oldestFirst.at(-1) ||
      withoutItem.some((task) => stepsBetween(task.id, item.mark.taskId) === 0);
    for (const item of oldestFirst.filter(matters)) {
      const operation = planInstance(sides, item, { itemOfTask, toDo });
      if (operation) return operation;
    }
    return [];
  });
}
