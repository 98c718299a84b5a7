import { dueToText } from "../due/due";
import { groupBy } from "../lib/groupBy";
import { foldText } from "../search/foldText";
import { mapInTurns } from "../time/giveWay";
import { type Link, type SyncTask, newLink, valuesOf } from "./link";
import { syncedAs } from "./mergeValues";
import type { NewItem, Operation } from "./operation";
import type { Pairing } from "./pairUp";
import { repeatOf } from "./planEdits";
import { type Sides, isWritable, linkOf } from "./sides";
import { stampOf } from "./stamp";
import { readValues } from "./syncValues";
import type { SyncValues, SystemItem } from "./systemItem";

/** The app's reminder that shows up without a search has been reopened, so its event is to follow. */
function reopenedEventLink(sides: Sides, taskId: string, values: SyncValues): Link | undefined {
  if (sides.kind !== "reminders" || sides.searched) return undefined;
  const done = { ...values, isDone: true };
  const link = newLink("calendar", taskId, "app", syncedAs(done, done, sides.now.zone));
  return { ...link, restsFrom: sides.now.date };
}

/** With a `taskId`, the item comes back as the app's own task. Its tick follows as an edit. */
export function planImport(
  sides: Sides,
  item: SystemItem,
  taskId?: string,
): Operation<"createTask"> {
  const { kind, now } = sides;
  const values = { ...readValues(item.values, now.zone), isDone: false };
  const synced = { app: values, system: values, zone: now.zone, sending: {} };
  const link = newLink(kind, taskId ?? "", taskId ? "app" : "system", synced);
  return {
    type: "createTask",
    link: linkOf(sides, { link, item, task: null }, "linked"),
    item,
    values,
    otherLink: taskId ? reopenedEventLink(sides, taskId, values) : undefined,
  };
}

export async function planImports(
  sides: Sides,
  { newItems, appItems }: Pairing,
): Promise<Operation[]> {
  if (newItems.length === 0) return [];
  const ownIds = new Map<SystemItem, string>(appItems.map((item) => [item, item.mark.taskId]));
  const takenIds = new Set(sides.links.map(({ task }) => task?.id));
  return mapInTurns(newItems, (item) => {
    const ownId = ownIds.get(item);
    const isFree = !takenIds.has(ownId);
    takenIds.add(ownId);
    return planImport(sides, item, isFree ? ownId : undefined);
  });
}

export function newItemFor({ kind, now }: Sides, task: SyncTask, collectionId: string): NewItem {
  const values = valuesOf(task, kind);
  const written = { stamp: stampOf(values, now.instant), repeat: repeatOf(task) };
  const link = newLink(kind, task.id, "app", syncedAs(values, values, now.zone));
  return {
    link: { ...link, ...written, isProvisional: task.isUntouchedSuccessor },
    task,
    collectionId,
    values,
    mark: { ...written, taskId: task.id, isDone: false },
  };
}

export async function planExports(sides: Sides, { newTasks }: Pairing): Promise<Operation[]> {
  const { writeId } = sides.choice;
  if (!writeId || !isWritable(sides, writeId)) return [];
  return mapInTurns(
    newTasks,
    (task): Operation => ({ type: "createItem", ...newItemFor(sides, task, writeId) }),
  );
}

const titleAndTime = ({ title, due }: Pick<SyncValues, "title" | "due">) =>
  `${due && dueToText(due)} ${foldText(title)}`;

/**
 * What the user entered on both sides becomes one pair. The item stays as it is, and the task gets
 * the item's notes below its own.
 */
export async function planSameEntries(
  sides: Sides,
  { newTasks, newItems }: Pairing,
): Promise<Operation[]> {
  if (newTasks.length === 0 || newItems.length === 0) return [];
  const { kind, now } = sides;
  const waiting = groupBy(newTasks, titleAndTime);
  const plans = await mapInTurns(newItems, (item): Operation | [] => {
    const theirs = readValues(item.values, now.zone);
    const task = !item.mark && waiting.get(titleAndTime(theirs))?.shift();
    if (!task) return [];
    const ours = valuesOf(task, kind);
    const joined = [ours.notes, theirs.notes].filter(Boolean).join("\n\n");
    const { notes } = readValues({ ...theirs, notes: joined }, now.zone);
    const toApp = ours.notes.includes(theirs.notes) ? {} : { notes };
    const synced = syncedAs({ ...ours, ...toApp }, item.values, now.zone);
    const link = linkOf(
      sides,
      { link: newLink(kind, task.id, "both", synced), task, item },
      "linked",
    );
    return { type: "editTask", link, task, item, toApp, isZoneShift: false, eventMinutes: null };
  });
  return plans.flat();
}
