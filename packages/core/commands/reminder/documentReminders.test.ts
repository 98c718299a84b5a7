import { expect, it } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import { unlockPro } from "../../../../test/unlockPro";
import { readReminders } from "../../rows/reminder/reminderRows";
import { createTask } from "../task/createTasks";
import { setDefaultReminders } from "./setReminderSettings";

const DAY = 24 * 60;

it("documents warn earlier than the default, and follow it until they are set themselves", async () => {
  const { write } = await launchTestApp();
  const due = { date: "2027-02-09", time: "08:15" };
  const remindersOf = (dueKind) =>
    write(async (tx) => readReminders(tx.db, await createTask(tx, { title: "A", due, dueKind })));
  expect((await remindersOf(undefined)).offsets).toEqual([0]);
  expect((await remindersOf("deadline")).offsets).toEqual([0, 3 * DAY]);
  expect((await remindersOf("appointment")).offsets).toEqual([0, 60, DAY]);

  const own = { offsets: [30], nagEveryMinutes: null };
  await write((tx) => setDefaultReminders(tx, own, "appointment"));
  await write((tx) => setDefaultReminders(tx, { offsets: [0], nagEveryMinutes: DAY }));
  expect(await remindersOf("deadline")).toEqual({ offsets: [0, 3 * DAY], nagEveryMinutes: DAY });
  expect(await remindersOf("appointment")).toEqual(own);

  const custom = { offsets: [45], nagEveryMinutes: null };
  await expect(write((tx) => setDefaultReminders(tx, custom, "deadline"))).rejects.toThrow("pro.");
});

it("after a refund, a document can be saved with a part of its custom default", async () => {
  const app = await launchTestApp();
  await unlockPro(app);
  const remindersAt = (...offsets) => ({ offsets, nagEveryMinutes: null });
  await app.write((tx) => setDefaultReminders(tx, remindersAt(0, 2 * DAY), "deadline"));
  app.ports.billing.refund();
  await app.runner.reconcile(["purchase"]);
  const draft = {
    title: "Bill",
    due: { date: "2027-01-26", time: null },
    reminders: remindersAt(2 * DAY),
  };
  const id = await app.write((tx) => createTask(tx, { ...draft, dueKind: "deadline" }));
  expect(await app.read((db) => readReminders(db, id))).toEqual(draft.reminders);
  await expect(app.write((tx) => createTask(tx, draft))).rejects.toThrow("pro.");
});
