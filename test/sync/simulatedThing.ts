import { instanceOf, seriesOf, stepsBetween } from "@packages/domain/repeat/instanceIds";
import { successorSlot } from "@packages/domain/repeat/occurrences";
import { expect } from "vitest";

import { createExpectedValues } from "./expectedValues";

const isTask = ({ side }) => side === "app";
const isOpen = ({ isDone }) => !isDone;

/** What a person did to one to-do, and so what must become of it. It knows nothing of links. */
export function createThing({ name, id, sides, repeatRule }, tally) {
  const keyOf = (copy) => (repeatRule ? instanceOf(copy.taskId) : name);
  const expected = createExpectedValues(name, keyOf, tally);
  /** Instances that must vanish on every side. */
  const deleted = new Set();
  const done = new Set();
  const ticked = new Set();
  const reopened = new Set();
  const keptTaskIds = new Set();
  let wasChanged = false;
  let wasMoved = false;
  let unsyncedReopenings = [];
  let mustExist = true;
  let isParted = false;
  let isContested = false;
  let isSetBack = false;
  /** Every copy is known to be linked to the others. */
  let isSettled = false;

  function unsettle() {
    isSettled = false;
    deleted.clear();
  }

  // Asked about an import that had changed past recognition, the person chose to have both.
  const withoutKept = (all) =>
    all.filter((copy) => id || !(wasChanged && keptTaskIds.has(copy.taskId)));

  /** Undo takes the next instance back, and a second tick makes it with other values. */
  function contestNextInstances(copy) {
    expected.forget(copy);
    isContested = true;
  }

  return {
    name,
    sides,
    repeatRule,
    backedUp: expected.backedUp,
    unsettle,
    edited(copy, field, value) {
      wasChanged ||= field !== "notes";
      wasMoved ||= field === "due";
      // An item without a mark may be changed past recognition, and then comes in anew.
      if (!id && field !== "notes") unsettle();
      (isContested ? expected.contested : expected.edited)(copy, field, value);
    },
    removed(copy, isSurelyMeant) {
      isParted = true;
      expected.removed(copy);
      if (isSettled && isSurelyMeant) deleted.add(keyOf(copy));
    },
    ticked(copy, copies) {
      const key = keyOf(copy);
      unsettle();
      if (repeatRule && (isSetBack || reopened.has(key))) contestNextInstances(copy);
      ticked.add(key);
      if (!unsyncedReopenings.some((each) => keyOf(each) === key && each.side !== copy.side))
        done.add(key);
      // What is done before it was ever synced is not copied.
      if (!repeatRule && sides.some((side) => !copies.some((each) => each.side === side)))
        mustExist = false;
    },
    reopened(copy) {
      unsettle();
      done.delete(keyOf(copy));
      reopened.add(keyOf(copy));
      unsyncedReopenings.push(copy);
      if (repeatRule) contestNextInstances(copy);
    },
    /** The person told the app to delete or keep it. */
    answered(kept) {
      if (kept.length > 0) unsettle();
      for (const { taskId } of kept) keptTaskIds.add(taskId);
      isParted = true;
    },
    /** An item changed past recognition came in anew, and the person let its old task go. */
    replaced({ state }) {
      if (id || state !== "itemDeleted") return;
      expected.forget();
      if (ticked.size > 0) mustExist = false;
      done.clear();
    },
    /** After a full sync. `asked` has the ids of the tasks that a question waits about. */
    synced(all, asked) {
      const copies = withoutKept(all);
      const isAsked = asked.some(({ title }) => title.startsWith(name));
      for (const key of isAsked ? [] : deleted) {
        const left = copies.filter((copy) => keyOf(copy) === key);
        expect(left, `The deletion of ${name} didn't arrive`).toEqual([]);
        deleted.delete(key);
        tally.deletionsChecked += 1;
      }
      const inQuestion = (copy) => isTask(copy) && asked.some(({ taskId }) => taskId === copy.id);
      // What is done doesn't come back after a reinstall, and then has no task to pass edits on.
      const isOver = (copy) =>
        copy.isDone && !copies.some((each) => isTask(each) && keyOf(each) === keyOf(copy));
      expected.check(
        copies.filter((copy) => !inQuestion(copy) && !isOver(copy)),
        !isParted,
      );
      unsyncedReopenings = [];
      isContested = false;
      isSetBack = false;
      isSettled = !isParted && !isAsked;
    },
    /** What the app alone knew is gone, and these copies are left. */
    setBack(left) {
      expected.setBack(left);
      unsettle();
      isSetBack = true;
      const saysDone = (copy) => copy.isDone && !(isTask(copy) && reopened.has(keyOf(copy)));
      const stillDone = left.filter(saysDone).map(keyOf);
      for (const key of done) if (!stillDone.includes(key)) done.delete(key);
      mustExist = repeatRule
        ? left.some((copy) => copy.repeats && isOpen(copy))
        : left.length > 0 && left.every(isOpen);
    },

    check(all, deletedUnasked) {
      const copies = withoutKept(all);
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
      }

      const current = repeatRule ? tasks.filter(isOpen) : tasks;
      const [newest, ...older] = current.sort((a, b) => stepsBetween(a.taskId, b.taskId));
      for (const task of older) expect(reopened, `${name} is open twice`).toContain(keyOf(task));
      const hasEnded =
        repeatRule &&
        tasks.some(
          (task) =>
            task.isDone && !successorSlot({ ...task, ...task.values }, task.values.due.date),
        );
      if (!mustExist || (hasEnded && !newest)) return;
      const found = copies.filter((copy) => newest && keyOf(copy) === keyOf(newest));
      expect(found.map(({ side }) => side).sort(), `${name} is missing`).toEqual(sides);
      // A new due date moves the series, and with it the days that its rule names.
      const lasting = (rule) => (wasMoved && rule ? [rule.mode, rule.interval, rule.unit] : rule);
      expect(lasting(newest.repeatRule), `${name} lost its rule`).toEqual(lasting(repeatRule));
    },
  };
}
