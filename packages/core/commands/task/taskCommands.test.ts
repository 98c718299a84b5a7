import { dueFromText } from "@packages/domain/due/due";
import { INBOX_ID } from "@packages/domain/list/builtIns";
import { i18n } from "@packages/i18n/translate";
import { describe, expect, it } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import { describeFailure } from "../../lib/refusal";
import { readHistory } from "../../rows/task/taskHistory";
import { findTask } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import { completeTask, reopenTask } from "./completeTask";
import { createTask, createTasks } from "./createTasks";
import { deleteTasks, restoreTask } from "./deleteTasks";
import { editTask } from "./editTask";
import { moveOverdueToToday, saveDates } from "./postponeTasks";
import { readDoneState, undoReopen } from "./undoReopen";

const read = (app, id) => app.read((db) => findTask(db, id));

describe("creating a task", () => {
  it("tidies the text, and falls back to the Inbox when the list is gone", async () => {
    const app = await launchTestApp();
    const draft = {
      title: "  Pay\u00a0\r\n rent\0",
      notes: "a\0b\r\nc",
      listId: crypto.randomUUID(),
    };
    const id = await app.write((tx) => createTask(tx, draft));
    expect(await read(app, id)).toMatchObject({
      title: "Pay rent",
      notes: "ab\nc",
      listId: INBOX_ID,
    });
  });

  it("saves a draft once when it is sent twice", async () => {
    const app = await launchTestApp();
    const draft = { id: crypto.randomUUID(), title: "🎂".repeat(200) };
    await Promise.all([1, 2].map(() => app.write((tx) => createTask(tx, draft))));
    expect(await app.read((db) => db.$count(tasks))).toBe(1);
  });

  it.each([
    [{ title: "\n" }, "Give the task a title."],
    [
      { title: "x".repeat(201) },
      "A title can have up to 200 characters. Move the rest to the notes.",
    ],
    [
      { title: "Renew", due: { date: "2027-04-31", time: null } },
      "That date or time does not exist.",
    ],
  ])("refuses bad input and says why (%#)", async (draft, message) => {
    const app = await launchTestApp();
    const error = await app.write((tx) => createTask(tx, draft)).catch((thrown) => thrown);
    expect(describeFailure(error, i18n.t)).toBe(message);
  });
});

describe("changing a task", () => {
  it("records each change once, with its source", async () => {
    const app = await launchTestApp();
    const id = await app.write((tx) => createTask(tx, { title: "Pay" }));
    for (const title of ["Pay r", "Pay rent"]) await app.write((tx) => editTask(tx, id, { title }));
    expect(await app.write((tx) => completeTask(tx, id, { source: "link" }))).toBeTruthy();
    expect(await app.write((tx) => completeTask(tx, id))).toBeFalsy();
    await app.write((tx) => reopenTask(tx, id));
    const history = await app.read((db) => readHistory(db, id, 10));
    expect(history.map(({ change, source }) => `${change.kind} ${source}`)).toEqual([
      "reopened app",
      "completed link",
      "renamed app",
      "created app",
    ]);
  });

  it("makes an ordinary task of an event that loses its date", async () => {
    const app = await launchTestApp({ now: "2027-01-07T09:30" });
    const due = dueFromText("2027-01-06T10:00");
    const id = await app.write((tx) => createTask(tx, { title: "Dentist", due, eventMinutes: 30 }));
    for (const next of [null, due]) await app.write((tx) => editTask(tx, id, { due: next }));
    expect(await app.write(moveOverdueToToday)).toMatchObject([{ id }]);
  });

  it("moves overdue tasks to today with their times, and back on Undo", async () => {
    const app = await launchTestApp({ now: "2027-01-07T09:30" });
    const dues = ["2027-01-02", "2027-01-06T16:00", "2027-01-07T08:00"];
    const ids = await app.write((tx) =>
      createTasks(
        tx,
        dues.map((due) => ({ title: due, due: dueFromText(due) })),
      ),
    );
    const expectDues = async (texts, counts) =>
      expect(await Promise.all(ids.map((id) => read(app, id)))).toMatchObject(
        texts.map((text, at) => ({ due: dueFromText(text), postponedCount: counts[at] })),
      );

    const before = await app.write(moveOverdueToToday);
    await expectDues(["2027-01-07", "2027-01-07T16:00", "2027-01-07T08:00"], [1, 1, 0]);
    await app.write((tx) => saveDates(tx, before));
    await expectDues(dues, [0, 0, 0]);
  });

  it("restores a deleted task to the state that it had", async () => {
    const app = await launchTestApp();
    const id = await app.write((tx) => createTask(tx, { title: "Pay rent" }));
    await app.write((tx) => completeTask(tx, id));
    await app.write((tx) => deleteTasks(tx, [{ id, listId: INBOX_ID }]));
    expect((await read(app, id)).status).toBe("deleted");
    await app.write((tx) => restoreTask(tx, id));
    expect(await read(app, id)).toMatchObject({ status: "done", deletedAt: null });
  });
});

it("undoing a reopening keeps the completion time, and the date of the next instance", async () => {
  const app = await launchTestApp();
  const repeatRule = { mode: "fixed", interval: 1, unit: "day" };
  const id = await app.write((tx) =>
    createTask(tx, { title: "Pills", due: dueFromText("2027-01-02"), repeatRule }),
  );
  const at = Date.parse("2027-01-05T07:12Z");
  await app.write((tx) => completeTask(tx, id, { at, occurrence: "2027-01-05" }));
  const before = await app.read((db) => readDoneState(db, id));
  await app.write((tx) => reopenTask(tx, id));

  await app.write((tx) => undoReopen(tx, before));
  const task = await read(app, id);
  expect(task).toMatchObject({ status: "done", completedAt: at });
  expect((await read(app, task.successorId)).due).toEqual(dueFromText("2027-01-06"));
  await expect(app.write((tx) => undoReopen(tx, before))).rejects.toThrow("common.changedSince");
});
