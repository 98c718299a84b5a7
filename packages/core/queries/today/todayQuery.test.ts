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
