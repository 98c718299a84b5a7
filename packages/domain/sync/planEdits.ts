import { type Link, type Pair, type SyncTask, isMoving, valuesOf } from "./link";
import { afterSending, mergeValues } from "./mergeValues";
import { type Operation, saveIfChanged, waitForUndo } from "./operation";
import { asReopened, hasHadNoTick, repeatCode } from "./repeatCode";
import { type Sides, type SystemSide, isLocked, isWritable, linkOf } from "./sides";
import { mayChange } from "./syncChoice";
import type { SyncMark } from "./syncMark";
import { isEmpty } from "./syncValues";
import type { ItemPatch, SystemItem } from "./systemItem";

/** What the mark of a task's item is to say of its repeat. A done task has handed that on. */
export function repeatOf(task: SyncTask, mark?: SyncMark): string {
  const code = task.status === "open" ? repeatCode(task, task.due) : "";
  return task.successorId || (mark && !hasHadNoTick(mark.repeat)) ? asReopened(code) : code;
}

/** An edit that a locked item can't take stays in the app. A recurring reminder can be ticked. */
function takenByLocked(sides: Sides, item: SystemItem, { isDone }: ItemPatch): ItemPatch {
  const takesTick = sides.kind === "reminders" && isWritable(sides, item.collectionId);
  return takesTick && isDone !== undefined ? { isDone } : {};
}

/** Carries each side's edits to the other. */
export function planEdits(sides: Sides, pair: Pair & { task: SyncTask }): Operation[] {
  const { kind, choice, now } = sides;
  const { link: before, task, item } = pair;
  // A recurring reminder moves on for good when it is ticked.
  const movesOn = kind === "reminders" && item.seriesId !== null && task.status === "done";
  const waiting = movesOn && sides.canWait && waitForUndo(task, now.instant);
  if (waiting) return waiting;

  const merged = mergeValues({
    synced: before.synced,
    app: { values: valuesOf(task, kind, item.mark?.stamp), editedAt: task.updatedAt },
    system: item,
    origin: before.origin === "system" ? "system" : "app",
    zone: now.zone,
  });
  const ownMark = before.origin === "app" && item.mark?.stamp && !before.isLocked && item.mark;
  const repeat = ownMark ? repeatOf(task, ownMark) : null;
  const isNewRepeat = repeat !== null && repeat !== before.repeat && repeat !== item.mark?.repeat;

  const { sending } = merged.synced;
  const wanted = isNewRepeat ? { ...sending, repeat } : sending;
  const values = isLocked(sides, item) ? takenByLocked(sides, item, wanted) : wanted;
  const staysHere = isEmpty(values) && !isEmpty(sending);
  const synced = staysHere ? { ...merged.synced, sending: {} } : merged.synced;
  const state = isMoving(pair) ? "moving" : "linked";
  const noted = { ...before, synced, repeat: isNewRepeat ? null : repeat };
  const link = linkOf(sides, { link: noted, task, item }, state);

  const eventMinutes = link.origin === "system" ? item.minutes : null;
  const operations: Operation[] =
    isEmpty(merged.toApp) && eventMinutes === task.eventMinutes
      ? saveIfChanged(before, link)
      : [{ type: "editTask", ...merged, link, task, item, eventMinutes }];
  if (!isEmpty(values) && state === "linked" && mayChange(choice, link))
    operations.push({ type: "updateItem", link, task, item, values });
  return operations;
}

/** The link once the system has taken a write, and answered with `item`. */
export function linkAfterWrite(
  sides: SystemSide,
  { link, task, values }: { link: Link; task: SyncTask; values: ItemPatch },
  item: SystemItem,
): Link {
  const synced = link.synced && afterSending(link.synced, values, item.values);
  const written = { ...link, synced, repeat: values.repeat ?? link.repeat, isLocked: false };
  return linkOf(sides, { link: written, task, item }, "linked");
}
