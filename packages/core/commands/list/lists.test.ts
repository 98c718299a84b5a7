import { allDay } from "@packages/domain/due/due";
import { INBOX_ID, PRESET_COLORS } from "@packages/domain/list/builtIns";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import { refundPro, unlockPro } from "../../../../test/unlockPro";
import { readCountedLists, readListDetail } from "../../queries/list/listQueries";
import { findList, readLists } from "../../rows/list/listRows";
import { findTask } from "../../rows/task/taskRows";
import { tasks } from "../../rows/task/taskTables";
import { completeTask } from "../task/completeTask";
import { createTasks } from "../task/createTasks";
import { deleteTasks, restoreTask } from "../task/deleteTasks";
import { createList } from "./createList";
import { deleteList } from "./deleteList";
import { editList, setTaskOrder } from "./editList";
import { reorderList, reorderTask } from "./reorder";
import { readListState, undoDeleteList } from "./undoDeleteList";

const addList = (app, name, colorHex = PRESET_COLORS.green) =>
  app.write((tx) => createList(tx, { name, colorHex }));
const addTasks = (app, listId, titles) =>
  app.write((tx) =>
    createTasks(
      tx,
      titles.map((title) => ({ title, listId })),
    ),
  );
const titlesIn = async (app, listId) =>
  (await app.read((db) => readListDetail(db, listId, 100))).tasks.map((task) => task.title);
const names = async (app) => (await app.read(readLists)).map((list) => list.name);

describe("a list's name and colour", () => {
  it("can be seen, and is no other list's", async () => {
    const app = await launchTestApp();
    for (const blank of ["\u200b", "\u3164 \u2800", "\u200e\ufe0f"])
      await expect(addList(app, blank)).rejects.toThrow("lists.nameEmpty");
    await addList(app, "Home");
    const id = await addList(app, "home");
    const rename = (name) => app.write((tx) => editList(tx, id, { name }));
    for (const name of ["HOME", "Ho\u200bme", "inbox", "Eingang"])
      await expect(rename(name)).rejects.toThrow("lists.nameTaken");
    expect(await names(app)).toEqual(["Inbox", "Home", "home 2"]);
    await rename("Home 2");
  });

  it("holds 1 to 40 characters", async () => {
    const app = await launchTestApp();
    await expect(addList(app, " \n ")).rejects.toThrow("lists.nameEmpty");
    const id = await addList(app, ` ${"🌱".repeat(40)} `);
    await expect(app.write((tx) => editList(tx, id, { name: "x".repeat(41) }))).rejects.toThrow(
      "lists.nameTooLong",
    );
    expect(await names(app)).toEqual(["Inbox", "🌱".repeat(40)]);
  });

  it("needs Pro for a new custom colour, and keeps one through a refund", async () => {
    const app = await launchTestApp();
    await expect(addList(app, "Odd", "teal")).rejects.toThrow("lists.colorInvalid");
    await expect(addList(app, "Sea", "#00aabb")).rejects.toThrow("pro.needed");
    await unlockPro(app);
    const id = await addList(app, "Sea", "#00AABB");
    await refundPro(app);

    await app.write((tx) => editList(tx, id, { name: "Ocean", colorHex: "#00aabb" }));
    await expect(app.write((tx) => editList(tx, id, { colorHex: "#00aacc" }))).rejects.toThrow(
      "pro.needed",
    );
    await app.write((tx) => editList(tx, id, { colorHex: "#2563EB" }));
    expect(await app.read((db) => findList(db, id))).toMatchObject({
      name: "Ocean",
      colorHex: PRESET_COLORS.blue,
    });
  });
});

it("never deletes, renames or moves the Inbox", async () => {
  const app = await launchTestApp();
  for (const command of [
    (tx) => deleteList(tx, INBOX_ID, "delete"),
    (tx) => editList(tx, INBOX_ID, { name: "Box" }),
    (tx) => reorderList(tx, INBOX_ID, 1),
  ])
    await expect(app.write(command)).rejects.toThrow("lists.inboxStays");
});

it("counts each list's open and overdue tasks", async () => {
  const app = await launchTestApp();
  const listId = await addList(app, "Home");
  const dates = ["2027-01-05", "2027-01-06", "2027-01-07"];
  const [done] = await app.write((tx) =>
    createTasks(
      tx,
      dates.map((date) => ({ title: date, listId, due: allDay(date) })),
    ),
  );
  await app.write((tx) => completeTask(tx, done));
  expect(await app.read((db) => readCountedLists(db, "2027-01-07"))).toMatchObject([
    { name: "Inbox", openCount: 0, overdueCount: 0 },
    { name: "Home", openCount: 2, overdueCount: 1 },
  ]);
});

describe("deleting a list", () => {
  async function deleteHome(fate) {
    const app = await launchTestApp();
    const home = await addList(app, "Home");
    await addTasks(app, INBOX_ID, ["x", "y"]);
    const [open, , done] = await addTasks(app, home, ["a", "b", "c"]);
    await app.write((tx) => completeTask(tx, done));
    await app.write((tx) => deleteList(tx, home, fate));
    expect(await names(app)).toEqual(["Inbox"]);
    return { app, open, done: await app.read((db) => findTask(db, done)) };
  }

  it("moves its tasks below the Inbox's own, and keeps done ones in the Archive", async () => {
    const { app, done } = await deleteHome("moveToInbox");
    expect(await titlesIn(app, INBOX_ID)).toEqual(["x", "y", "a", "b"]);
    expect(done).toMatchObject({ status: "done", listId: INBOX_ID });
  });

  it("or deletes them, to be restored into the Inbox", async () => {
    const { app, open, done } = await deleteHome("delete");
    expect(done.status).toBe("deleted");
    await app.write((tx) => restoreTask(tx, open));
    expect(await titlesIn(app, INBOX_ID)).toEqual(["x", "y", "a"]);
  });
});

describe("order", () => {
  it("follows any run of moves, for lists and for tasks, without counting as an edit", async () => {
    const app = await launchTestApp();
    const letters = [..."abcde"];
    const taskIds = await addTasks(app, INBOX_ID, letters);
    await app.write(({ db }) =>
      db.update(tasks).set({ sortIndex: 0, updatedAt: 1, isUntouchedSuccessor: true }),
    );
    const listIds = [];
    for (const letter of letters) listIds.push(await addList(app, letter));

    const expected = [...letters];
    await fc.assert(
      fc.asyncProperty(fc.nat(4), fc.nat(4), async (which, to) => {
        expected.splice(to, 0, ...expected.splice(expected.indexOf(letters[which]), 1));
        await app.write(async (tx) => {
          await reorderTask(tx, taskIds[which], to);
          await reorderList(tx, listIds[which], to);
        });
        expect(await titlesIn(app, INBOX_ID)).toEqual(expected);
        expect(await names(app)).toEqual(["Inbox", ...expected]);
      }),
      { numRuns: 50 },
    );
    expect(
      await app.read((db) =>
        db
          .selectDistinct({ at: tasks.updatedAt, isUntouched: tasks.isUntouchedSuccessor })
          .from(tasks),
      ),
    ).toEqual([{ at: 1, isUntouched: true }]);
  });

  it("by due date puts undated tasks last, and keeps the manual order for later", async () => {
    const app = await launchTestApp();
    await app.write((tx) =>
      createTasks(tx, [
        { title: "never" },
        { title: "noon", due: { date: "2027-02-01", time: "12:00" } },
        { title: "all day", due: allDay("2027-02-01") },
      ]),
    );
    await app.write((tx) => setTaskOrder(tx, INBOX_ID, "due"));
    expect(await titlesIn(app, INBOX_ID)).toEqual(["all day", "noon", "never"]);
    await app.write((tx) => setTaskOrder(tx, INBOX_ID, "manual"));
    expect(await titlesIn(app, INBOX_ID)).toEqual(["never", "noon", "all day"]);
  });
});

it.each(["moveToInbox", "delete"])("Undo brings a list back whole after %s", async (fate) => {
  const app = await launchTestApp();
  const listId = await addList(app, "Home");
  await addList(app, "Work");
  await addTasks(app, INBOX_ID, ["x"]);
  const [done, deleted] = await addTasks(app, listId, ["done", "deleted", "a", "b"]);
  await app.write((tx) => completeTask(tx, done));
  await app.write((tx) => deleteTasks(tx, [{ id: deleted, listId }]));
  const before = await app.read((db) => readListState(db, listId));

  await app.write((tx) => deleteList(tx, listId, fate));
  await app.write((tx) => undoDeleteList(tx, before));
  expect(await app.read((db) => readListState(db, listId))).toEqual(before);
  expect(await names(app)).toEqual(["Inbox", "Home", "Work"]);
  expect(await app.read((db) => readListDetail(db, listId, 9, undefined, true))).toMatchObject({
    tasks: [{ title: "a" }, { title: "b" }],
    doneTasks: [{ title: "done" }],
  });
});
