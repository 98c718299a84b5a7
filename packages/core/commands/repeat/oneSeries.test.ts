import { dueToText } from "@packages/domain/due/due";
import fc from "fast-check";
import { expect, test } from "vitest";

import { addTask, tasksThatAre } from "../../../../test/reminder/remindingApp";
import { launchTestApp } from "../../../../test/testApp";
import { readCalendar } from "../../queries/calendar/calendarQuery";
import { requireTask } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import { createList } from "../list/createList";
import { deleteList } from "../list/deleteList";
import { eraseDeletedTasks } from "../review/eraseDeleted";
import { completeTask, reopenTask } from "../task/completeTask";
import { deleteTasks, restoreTask } from "../task/deleteTasks";
import { editTask } from "../task/editTask";

const repeatRule = { mode: "fixed", interval: 1, unit: "day" };

const STEPS = {
  tick: completeTask,
  reopen: reopenTask,
  delete: async (tx, id) => deleteTasks(tx, [await requireTask(tx.db, id)]),
  restore: restoreTask,
  erase: (tx, id) => eraseDeletedTasks(tx, [id]),
  edit: (tx, id) => editTask(tx, id, { notes: "The blue ones" }),
  async deleteWithList(tx, id) {
    const listId = await createList(tx, { name: "Flat", colorHex: "#16a34a" });
    await editTask(tx, id, { listId });
    await deleteList(tx, listId, "delete");
  },
};

/** `position` counts the instances that there are, deleted ones too, from the oldest. */
async function perform(tx, step, position) {
  const instances = await tx.db.select().from(tasks);
  if (instances.length > 0) await STEPS[step](tx, instances[position % instances.length].id);
}

async function tell(app, story) {
  for (const step of story.split(", ")) await app.write((tx) => perform(tx, ...step.split(" ")));
}

test.each([
  ["tick 0, delete 1, reopen 0, tick 0, restore 1, tick 1, tick 2", ["2027-04-03"]],
  ["tick 0, delete 1, reopen 0, restore 1, tick 0", ["2027-04-02"]],
  ["tick 0, deleteWithList 1, reopen 0, restore 1, tick 0", ["2027-04-02"]],
  ["tick 0, tick 1, delete 1, erase 1, reopen 0, tick 0", ["2027-04-03"]],
  ["tick 0, tick 1, delete 1, reopen 0, tick 0, reopen 0", ["2027-04-01", "2027-04-03"]],
  ["tick 0, tick 1, delete 1, delete 2, reopen 0, tick 0", ["2027-04-02"]],
])("a series goes on once after: %s", async (story, openDays) => {
  const app = await launchTestApp();
  await addTask(app, "Pills", "2027-04-01", { repeatRule });
  await tell(app, story);
  expect((await tasksThatAre(app, "open")).map(({ due }) => dueToText(due))).toEqual(openDays);
});

test("a series that was ended stays so when an old instance is ticked again", async () => {
  const app = await launchTestApp();
  await addTask(app, "Pills", "2027-04-01", { repeatRule });
  await tell(app, "tick 0, tick 1");
  const [last] = await tasksThatAre(app, "open");
  await app.write((tx) => editTask(tx, last.id, { repeatRule: null }));
  await tell(app, "delete 1, reopen 0, tick 0");
  expect((await tasksThatAre(app, "open")).map(({ id }) => id)).toEqual([last.id]);
});

test("whatever is ticked, reopened, deleted and restored, only the newest instance repeats", async () => {
  const app = await launchTestApp();
  const step = fc.constantFrom(...Object.keys(STEPS), "tick", "tick", "tick", "reopen", "restore");
  const story = fc.array(fc.tuple(step, fc.nat(59)), { maxLength: 30, size: "max" });

  async function play(steps) {
    await addTask(app, "Pills", "2027-04-01", { repeatRule });
    await app.write(async (tx) => {
      for (const each of steps) {
        await perform(tx, ...each);
        const living = (await tx.db.select().from(tasks)).filter((task) => !task.deletedAt);
        const carriers = living.slice(-1).filter((task) => task.status === "open");
        const { coming } = await readCalendar(tx.db, "2027-06-01", tx.now.date, 10);
        expect(coming.map(({ id }) => id)).toEqual(carriers.map(({ id }) => id));
      }
    });
  }
  const startAfresh = () => app.write(({ db }) => db.delete(tasks));
  await fc.assert(fc.asyncProperty(fc.noBias(story), play).beforeEach(startAfresh), {
    numRuns: 25,
  });
});
