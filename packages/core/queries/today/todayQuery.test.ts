import { dueFromText } from "@packages/domain/due/due";
import { describe, expect, it } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import { createList } from "../../commands/list/createList";
import { completeTask } from "../../commands/task/completeTask";
import { createTasks } from "../../commands/task/createTasks";
import { readToday } from "./todayQuery";

const titlesOf = (rows) => rows.map((row) => row.title);

async function launchWithTasks() {
  const app = await launchTestApp();
  await app.write(async (tx) => {
    const listId = await createList(tx, { name: "Home", colorHex: "#16a34a" });
    const dated = [
      "2027-01-07T08:00",
      "2027-01-08T23:59",
      "2027-01-07T16:00",
      "2027-01-07",
      "2027-01-06",
      "2027-01-09",
    ];
    const [done] = await createTasks(
      tx,
      dated.map((text) => ({ title: text, due: dueFromText(text) })),
    );
    await completeTask(tx, done);
    await createTasks(
      tx,
      ["a", "b", "c", "d", "e"].map((title) => ({ title, listId })),
    );
  });
  return app;
}

describe("Today", () => {
  it("shows each open task once: by date up to tomorrow, then a few for each list", async () => {
    const app = await launchWithTasks();
    const today = await app.read((db) => readToday(db, "2027-01-07", 50));
    expect(titlesOf(today.dated)).toEqual([
      "2027-01-06",
      "2027-01-07",
      "2027-01-07T16:00",
      "2027-01-08T23:59",
    ]);
    expect(today.toDoCount).toBe(3);
    expect(
      today.previews.map((each) => [each.list.name, titlesOf(each.tasks), each.moreCount]),
    ).toEqual([
      ["Inbox", ["2027-01-09"], 0],
      ["Home", ["a", "b", "c"], 2],
    ]);
  });

  it("puts all of the next seven days first, in each list and among the lists", async () => {
    const app = await launchTestApp();
    const add = (tx, listId, dues) =>
      createTasks(
        tx,
        dues.map((day) => ({
          title: day ?? "none",
          listId,
          due: day && dueFromText(`2027-${day}`),
        })),
      );
    await app.write(async (tx) => {
      const list = (name) => createList(tx, { name, colorHex: "#16a34a" });
      await add(tx, undefined, ["12-01"]);
      await add(tx, await list("School"), ["01-14T23:59", null, "01-12", "01-13", "01-11"]);
      await add(tx, await list("Bills"), ["12-24", null, "03-01", "01-15", "01-10"]);
    });
    const previews = async (limit) =>
      (await app.read((db) => readToday(db, "2027-01-07", limit))).previews.map((each) => [
        each.list.name,
        titlesOf(each.tasks),
        each.moreCount,
      ]);

    const bills = ["Bills", ["01-10", "12-24", "none", "03-01"], 1];
    expect(await previews(50)).toEqual([
      bills,
      ["School", ["01-11", "01-12", "01-13", "01-14T23:59", "none"], 0],
      ["Inbox", ["12-01"], 0],
    ]);
    expect(await previews(3)).toEqual([bills, ["School", ["01-11", "01-12"], 0]]);
  });

  it("reads a page at a time, and still counts everything", async () => {
    const app = await launchWithTasks();
    const today = await app.read((db) => readToday(db, "2027-01-07", 2));
    expect(today).toMatchObject({
      dated: { length: 2 },
      hasMoreDated: true,
      previews: [],
      toDoCount: 3,
    });
  });
});
