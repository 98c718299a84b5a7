import { describe, expect, it, vi } from "vitest";

import { kill, launchOn, launchTestApp, newPhone, relaunch } from "../../../test/testApp";
import { createList } from "../commands/list/createList";
import { createTask } from "../commands/task/createTasks";
import { editTask } from "../commands/task/editTask";
import { readLists } from "../rows/list/listRows";
import { tasks } from "../rows/task/taskTables";
import { migrate } from "./migrate";
import { watchQuery } from "./watchQuery";

const titles = async (db) => (await db.select().from(tasks)).map((task) => task.title);

describe("the store", () => {
  it("starts with one Inbox, and keeps tasks over a relaunch", async () => {
    const first = await launchTestApp();
    await first.write((tx) => createTask(tx, { title: "Pay rent" }));
    const app = await relaunch(first);
    expect(await app.read(readLists)).toMatchObject([{ name: "Inbox", isInbox: true }]);
    expect(await app.read(titles)).toEqual(["Pay rent"]);
  });

  it("rolls a failed command back whole, and no read sees its rows", async () => {
    const app = await launchTestApp();
    let readMidway = Promise.resolve(["not read"]);
    const failing = app.write(async (tx) => {
      await createTask(tx, { title: "Half done" });
      readMidway = app.read(titles);
      await createTask(tx, { title: " " });
    });
    await expect(failing).rejects.toThrow("task.titleEmpty");
    expect(await readMidway).toEqual([]);
  });

  it("enforces foreign keys", async () => {
    const app = await launchTestApp();
    const id = await app.write((tx) => createTask(tx, { title: "Pay rent" }));
    await expect(
      app.write((tx) => editTask(tx, id, { listId: crypto.randomUUID() })),
    ).rejects.toThrow();
  });

  it("answers a live query again only when a table that it read has changed", async () => {
    const app = await launchTestApp();
    const onResult = vi.fn();
    const stop = watchQuery(app.store, titles, onResult, onResult);
    await app.write((tx) => createList(tx, { name: "Home", colorHex: "#16a34a" }));
    await app.write((tx) => createTask(tx, { title: "Pay rent" }));
    await app.write(async () => {});
    stop();
    await app.write((tx) => createTask(tx, { title: "Unseen" }));
    await app.write(async () => {});
    expect(onResult.mock.calls).toEqual([[[]], [["Pay rent"]]]);
  });
});

describe("migrations", () => {
  it("refuse a database from a newer app and leave it untouched", async () => {
    const app = await launchTestApp();
    await app.write((tx) => createTask(tx, { title: "Pay rent" }));
    await kill(app);
    const connection = await app.ports.database.open();
    await connection.query("pragma user_version = 999");
    await expect(launchOn(app.ports)).rejects.toThrow("launch.newerDatabase");
    expect(await connection.query("pragma user_version")).toEqual([[999]]);
    expect(await connection.query("select title from tasks")).toEqual([["Pay rent"]]);
  });

  it("apply only the missing steps, all or none", async () => {
    const connection = await newPhone().database.open();
    const nothingMore = async () => {};
    const first = ["create table a (x)", "insert into a values (1)"];
    await migrate(connection, nothingMore, [first]);
    await expect(
      migrate(connection, nothingMore, [first, ["update a set x = 2"], ["nonsense"]]),
    ).rejects.toThrow();
    expect(await connection.query("select x from a")).toEqual([[1]]);
    await migrate(connection, nothingMore, [first, ["update a set x = x + 2"]]);
    expect(await connection.query("select x from a")).toEqual([[3]]);
  });
});
