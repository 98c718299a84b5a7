import { allDay } from "@packages/domain/due/due";
import { describe, expect, it } from "vitest";

import { launchTestApp } from "../../../test/testApp";
import { completeTask } from "../commands/task/completeTask";
import { createTask } from "../commands/task/createTasks";
import { editTask } from "../commands/task/editTask";
import { postponeTask, saveDates } from "../commands/task/postponeTasks";
import { findTask, readDueStates } from "../rows/task/taskRows";
import { undoUnlessChanged } from "./undoUnlessChanged";

async function postponeAndThen(change) {
  const { store, read, write } = await launchTestApp();
  const id = await write((tx) => createTask(tx, { title: "Pay", due: allDay("2027-03-01") }));
  const before = await write((tx) => postponeTask(tx, id, allDay("2027-03-02")));
  const undo = undoUnlessChanged(
    store,
    (db) => readDueStates(db, before),
    (tx) => saveDates(tx, before),
  );
  await write((tx) => change(tx, id));
  return { undo, dueDate: async () => (await read((db) => findTask(db, id))).due.date };
}

describe("the Undo of a postponement", () => {
  it("works after a change that it does not touch", async () => {
    const { undo, dueDate } = await postponeAndThen((tx, id) =>
      editTask(tx, id, { title: "Pay rent" }),
    );
    await undo();
    expect(await dueDate()).toBe("2027-03-01");
  });

  it.each([
    [
      "a newer date",
      (tx, id) => editTask(tx, id, { due: allDay("2027-03-09") }, "sync"),
      "2027-03-09",
    ],
    ["a tick", completeTask, "2027-03-02"],
  ])("declines after %s", async (_, change, date) => {
    const { undo, dueDate } = await postponeAndThen(change);
    await expect(undo()).rejects.toThrow("common.changedSince");
    expect(await dueDate()).toBe(date);
  });
});
