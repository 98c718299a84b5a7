import { instanceOf } from "@packages/domain/repeat/instanceIds";
import { readValues } from "@packages/domain/sync/syncValues";

import { CHOICES } from "./simulationSteps";

/** A copy is a to-do as one side has it: as a task, an event or a reminder. */
export function createCopyReader({ systemCalendar, clock }) {
  const leftOver = new Set();

  /** An older duplicate in another collection than the app writes to stays, for a second phone's sake. */
  function itemsInUse() {
    const items = systemCalendar.items();
    const isNewer = (a, b) =>
      a.mark?.stamp > b.mark.stamp &&
      instanceOf(a.mark.taskId) === instanceOf(b.mark.taskId) &&
      a.collectionId === CHOICES[b.minutes === null ? "reminders" : "calendar"].writeId &&
      a.collectionId !== b.collectionId;
    const keyOf = ({ collectionId, mark }) => `${collectionId} ${mark?.taskId} ${mark?.stamp}`;
    for (const item of items)
      if (item.mark && items.some((other) => isNewer(other, item))) leftOver.add(keyOf(item));
    return items.filter((item) => !leftOver.has(keyOf(item)));
  }

  return async function readCopies(app) {
    const tasks = (await app.allTasks())
      .filter(({ status }) => status !== "deleted")
      .map((task) => ({ ...task, side: "app", taskId: task.id, isDone: task.status === "done" }));
    const items = itemsInUse().map(({ id, mark, values, minutes }) => ({
      ...mark,
      ...readValues(values, clock.timeZone()),
      id,
      mark,
      side: minutes === null ? "reminders" : "calendar",
    }));
    return [...tasks, ...items].map(({ title, notes, due, ...copy }) => ({
      ...copy,
      values: { title, notes, due },
      repeats: Boolean(copy.repeatRule || copy.repeat),
    }));
  };
}
