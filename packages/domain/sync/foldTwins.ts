import { instanceOf } from "../repeat/instanceIds";
import { groupBy } from "./groupBy";
import { isAsStamped } from "./stamp";
import { writeOf } from "./syncMark";
import { FIELDS, agreeOn, pick, readValues } from "./syncValues";
import type { MarkedItem, SyncValues } from "./systemItem";

/** `kept` is given as it will be once it has taken `edits`. */
export type Fold = { kept: MarkedItem; edits: Partial<SyncValues>; spares: MarkedItem[] };

type Known = {
  /** The app has the very task that the item was written for. */
  hasTask(item: MarkedItem): boolean;
  isLinked(item: MarkedItem): boolean;
  /** Its calendar or list takes part in sync. */
  isChosen(item: MarkedItem): boolean;
};

/** What was edited in the spare counts, unless the other's value is a different and newer one. */
function withEditsOf(kept: MarkedItem, spare: MarkedItem, zone: string): MarkedItem {
  const { stamp } = spare.mark;
  const [ours, theirs] = [readValues(kept.values, zone), readValues(spare.values, zone)];
  const isNewer = (spare.editedAt ?? 0) > (kept.editedAt ?? 0);
  const fields = FIELDS.filter(
    (field) => !isAsStamped(stamp, field, theirs) && (isNewer || isAsStamped(stamp, field, ours)),
  );
  return { ...kept, values: { ...kept.values, ...pick(theirs, fields) } };
}

function fold(newest: MarkedItem, spares: MarkedItem[], zone: string): Fold {
  const kept = spares.reduce((sum, spare) => withEditsOf(sum, spare, zone), newest);
  const [before, after] = [readValues(newest.values, zone), readValues(kept.values, zone)];
  const edited = FIELDS.filter((field) => !agreeOn(field, before, after));
  return { kept, edits: pick(after, edited), spares };
}

/**
 * Sorts out the items that name the same instance of a task. Twins, which the app wrote because it
 * couldn't see the first, are folded into the newest, so that two phones would keep the same one.
 * `copies` were made by a person, and are theirs.
 */
export function foldTwins(items: MarkedItem[], known: Known, zone: string) {
  const { hasTask, isLinked, isChosen } = known;
  const likeness = ({ mark, values }: MarkedItem) =>
    FIELDS.filter((field) => isAsStamped(mark.stamp, field, readValues(values, zone))).length;
  const signsOfOriginal = [isLinked, ({ values }: MarkedItem) => values.isDone, likeness];
  const originalFirst = (a: MarkedItem, b: MarkedItem) =>
    signsOfOriginal.map((sign) => Number(sign(b)) - Number(sign(a))).find(Boolean) ?? 0;
  // Only a stamp proves a twin, so an item without one passes for a copy of any other.
  const stamped = items.filter(({ mark }) => mark.stamp);
  const marks = new Map([...items, ...stamped].map(({ mark }) => [instanceOf(mark.taskId), mark]));
  const likelyWrite = ({ mark }: MarkedItem) =>
    writeOf((!mark.stamp && marks.get(instanceOf(mark.taskId))) || mark);
  const writes = [...groupBy(items, likelyWrite).values()];
  const originals = writes
    .map((alike) => alike.sort(originalFirst)[0])
    .filter((item) => item.mark.stamp && (isLinked(item) || isChosen(item)));

  const instances = groupBy(originals, ({ mark }) => instanceOf(mark.taskId));
  const folds = [...instances.values()].flatMap((twins) => {
    const [newest, ...older] = twins.sort((a, b) => (writeOf(a.mark) < writeOf(b.mark) ? 1 : -1));
    // An instance that is back from Recently deleted lives beside the one that replaced it.
    const spares = older.filter(
      (twin) => twin.mark.taskId === newest.mark.taskId || !(hasTask(twin) && hasTask(newest)),
    );
    return spares.length > 0 ? fold(newest, spares, zone) : [];
  });
  return { folds, copies: writes.flatMap((alike) => alike.slice(1)) };
}
