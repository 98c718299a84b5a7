import { dueFromText } from "@packages/domain/due/due";
import { expect, it } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import { unlockPro } from "../../../../test/unlockPro";
import { completeTask, reopenTask } from "../../commands/task/completeTask";
import { createTasks } from "../../commands/task/createTasks";
import { deleteTasks } from "../../commands/task/deleteTasks";
import { postponeTask, saveDates } from "../../commands/task/postponeTasks";
import { readFocus, readFocusRound } from "./focusQueries";

it("follows its tasks through Done, Postpone, Skip, Undo and deletion", async () => {
  const app = await launchTestApp();
  await unlockPro(app);
  const daily = { mode: "fixed", interval: 1, unit: "day" };
  const [call, form, bins, ...later] = await app.write((tx) =>
    createTasks(tx, [
      { title: "Call", due: dueFromText("2027-01-07T10:00") },
      { title: "Form", due: dueFromText("2027-01-06"), repeatRule: daily },
      { title: "Bins", due: dueFromText("2027-01-07T18:00") },
      { title: "Tomorrow's", due: dueFromText("2027-01-08") },
      { title: "Undated" },
    ]),
  );
  const first = await app.read((db) => readFocusRound(db, "2027-01-07"));
  const second = await app.read((db) => readFocusRound(db, "2027-01-07", first.entries));
  const standing = (skipped = []) => app.read((db) => readFocus(db, first.entries, skipped));
  expect(second.entries.map((entry) => entry.id)).toEqual(later);
  expect([first.hasNext, second.hasNext]).toEqual([true, false]);
  expect(await standing()).toMatchObject({ task: { id: form }, handled: 0, total: 3 });

  await app.write((tx) => completeTask(tx, form));
  const before = await app.write((tx) => postponeTask(tx, call, dueFromText("2027-01-07T13:00")));
  expect(await standing([bins])).toMatchObject({
    task: null,
    counts: { done: 1, postponed: 1, skipped: 1 },
  });

  await app.write((tx) => saveDates(tx, before));
  expect(await standing()).toMatchObject({ task: { id: call }, handled: 1 });
  await app.write((tx) => reopenTask(tx, form));
  const { task } = await standing();
  expect(task.id).toBe(form);
  await app.write((tx) => deleteTasks(tx, [task]));
  expect(await standing()).toMatchObject({ task: { id: call }, handled: 0, total: 2 });
});
