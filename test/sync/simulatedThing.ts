import { instanceOf, seriesOf, stepsBetween } from "@packages/domain/repeat/instanceIds";
import { expect } from "vitest";

const isTask = ({ side }) => side === "app";
const isOpen = ({ isDone }) => !isDone;

/** What a person did to one to-do, and so what must become of it. It knows nothing of links. */
export function createThing({ name, id, values, sides, repeatRule }) {
  const keyOf = (copy) => (repeatRule ? instanceOf(copy.taskId) : name);
  const edits = new Map(
    Object.entries(values).map(([field, value]) => [
      `${keyOf({ taskId: id })} ${field}`,
      { value, editors: new Set() },
    ]),
  );
  const done = new Set();
  const ticked = new Set();
  const reopened = new Set();
  const keptTaskIds = new Set();
  let wasChanged = false;
  let unsyncedReopenings = [];
  let mustExist = true;
  let isParted = false;
  let isContested = false;

  /** Undo takes the next instance back, and a second tick makes it with other values. */
  function contestNextInstances({ taskId }) {
    for (const key of edits.keys()) if (stepsBetween(taskId, key) > 0) edits.delete(key);
    isContested = true;
  }

  return {
    name,
    repeatRule,
    /** What one side alone has edited must end as that side left it. */
    edited(copy, field, value) {
      const key = `${keyOf(copy)} ${field}`;
      wasChanged ||= field !== "notes";
      const editors = new Set(edits.get(key)?.editors).add(copy.side);
      edits.set(key, { value, editors: isContested ? editors.add("unknown") : editors });
    },
    ticked(copy, copies) {
      const key = keyOf(copy);
      if (repeatRule && reopened.has(key)) contestNextInstances(copy);
      ticked.add(key);
      if (!unsyncedReopenings.some((each) => keyOf(each) === key && each.side !== copy.side))
        done.add(key);
      // What is done before it was ever synced is not copied.
      if (!repeatRule && sides.some((side) => !copies.some((each) => each.side === side)))
        mustExist = false;
    },
    reopened(copy) {
      done.delete(keyOf(copy));
      reopened.add(keyOf(copy));
      unsyncedReopenings.push(copy);
      if (repeatRule) contestNextInstances(copy);
    },
    /** The person deleted it somewhere, or told the app to delete or keep it. */
    parted(kept = []) {
      for (const { taskId } of kept) keptTaskIds.add(taskId);
      isParted = true;
    },
    /** An item changed past recognition came in anew, and the person let its old task go. */
    replaced({ state }) {
      if (id || state !== "itemDeleted") return;
      edits.clear();
      if (ticked.size > 0) mustExist = false;
      done.clear();
    },
    synced() {
      unsyncedReopenings = [];
      isContested = false;
      for (const [key, { editors }] of edits) if (editors.size > 1) edits.delete(key);
    },
    /** What the app alone knew is gone, and these copies are left. */
    setBack(left) {
      edits.clear();
      isContested = true;
      const saysDone = (copy) => copy.isDone && !(isTask(copy) && reopened.has(keyOf(copy)));
      const stillDone = left.filter(saysDone).map(keyOf);
      for (const key of done) if (!stillDone.includes(key)) done.delete(key);
      mustExist = repeatRule
        ? left.some((copy) => copy.repeats && isOpen(copy))
        : left.length > 0 && left.every(isOpen);
    },

    check(all, deletedUnasked) {
      // Asked about an import that had changed past recognition, the person chose to have both.
      const copies = all.filter((copy) => id || !(wasChanged && keptTaskIds.has(copy.taskId)));
      const places = copies.map((copy) => `${copy.side} ${keyOf(copy)}`);
      expect(places, `${name} is doubled`).toEqual([...new Set(places)]);
      const tasks = copies.filter(isTask);
      for (const { taskId } of id ? tasks : [])
        expect(seriesOf(taskId), `${name} came in as another task`).toBe(seriesOf(id));
      for (const copy of copies.filter(({ isDone }) => isDone))
        expect(ticked, `${name} was ticked by nobody`).toContain(keyOf(copy));
      if (isParted) return;

      expect(deletedUnasked, `${name} was deleted by nobody`).toEqual([]);
      for (const copy of copies) {
        const hasTick = Boolean(id) || copy.side !== "calendar";
        if (hasTick && done.has(keyOf(copy)))
          expect(copy.isDone, `${name} was reopened`).toBe(true);
        const task = tasks.find((each) => keyOf(each) === keyOf(copy));
        if (isOpen(copy)) expect(task, `${name} has no task`).toBeDefined();
        if (!task) continue;
        expect(copy.values, `${name} differs`).toEqual(task.values);
        if (hasTick) expect(copy.isDone, `${name} is done on one side`).toBe(task.isDone);
        for (const [field, value] of Object.entries(copy.values)) {
          const edit = edits.get(`${keyOf(copy)} ${field}`);
          if (edit?.editors.size < 2) expect(value, `${name} lost an edit`).toEqual(edit.value);
        }
      }

      const current = repeatRule ? tasks.filter(isOpen) : tasks;
      const [newest, ...older] = current.sort((a, b) => stepsBetween(a.taskId, b.taskId));
      for (const task of older) expect(reopened, `${name} is open twice`).toContain(keyOf(task));
      if (!mustExist) return;
      const found = copies.filter((copy) => newest && keyOf(copy) === keyOf(newest));
      expect(found.map(({ side }) => side).sort(), `${name} is missing`).toEqual(sides);
      expect(newest.repeatRule, `${name} lost its rule`).toEqual(repeatRule);
    },
  };
}
