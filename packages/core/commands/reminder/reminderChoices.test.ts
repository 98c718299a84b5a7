import { allDay } from "@packages/domain/due/due";
import { NO_REMINDERS } from "@packages/domain/reminder/reminderSet";
import { expect, it } from "vitest";

import {
  addTask,
  launchReminding,
  pendingTimes,
  tasksThatAre,
} from "../../../../test/reminder/remindingApp";
import { refundPro, unlockPro } from "../../../../test/unlockPro";
import { readReminders } from "../../rows/reminder/reminderRows";
import { completeTask } from "../task/completeTask";
import { createTask } from "../task/createTasks";
import { editTask } from "../task/editTask";
import { postponeTask } from "../task/postponeTasks";
import { setDefaultReminders, setQuietHours } from "./setReminderSettings";

const set = (offsets, nagEveryMinutes = null) => ({ offsets, nagEveryMinutes });
const NIGHT = { from: "22:00", to: "07:00" };

it("gives the default to a task that gets a date, unless it has its own or the date is from sync", async () => {
  const app = await launchReminding();
  const due = allDay("2027-02-01");
  await app.write(async (tx) => {
    await setDefaultReminders(tx, set([30]));
    const offsetsAfter = async (draft, change, source) => {
      const id = await createTask(tx, { title: "Pay", ...draft }, source);
      await change?.(id);
      return (await readReminders(tx.db, id)).offsets;
    };
    expect(await offsetsAfter({ due })).toEqual([30]);
    expect(await offsetsAfter({}, (id) => editTask(tx, id, { due }))).toEqual([30]);
    expect(await offsetsAfter({}, (id) => postponeTask(tx, id, due))).toEqual([30]);
    expect(await offsetsAfter({ reminders: set([5]) }, (id) => editTask(tx, id, { due }))).toEqual([
      5,
    ]);
    expect(await offsetsAfter({ due, reminders: NO_REMINDERS })).toEqual([]);
    expect(await offsetsAfter({ due }, null, "sync")).toEqual([]);
    expect(await offsetsAfter({}, (id) => editTask(tx, id, { due }, "sync"))).toEqual([]);
  });
});

it("refuses custom offsets, custom rhythms and quiet hours for a free user", async () => {
  const app = await launchReminding();
  const id = await addTask(app, "Pay", "2027-02-01");
  for (const command of [
    (tx) => createTask(tx, { title: "Pay", reminders: set([45]) }),
    (tx) => editTask(tx, id, { reminders: set([0], 7) }),
    (tx) => setDefaultReminders(tx, set([45])),
    (tx) => setQuietHours(tx, NIGHT),
  ])
    await expect(app.write(command)).rejects.toThrow("pro.needed");
});

it("after a refund, custom reminders fire, are inherited and can be removed, but not added", async () => {
  const app = await launchReminding();
  await unlockPro(app);
  await app.write((tx) => setQuietHours(tx, NIGHT));
  const first = await addTask(app, "Pill", "2027-01-07T21:00", {
    reminders: set([45], 90),
    repeatRule: { mode: "afterCompletion", interval: 1, unit: "day" },
  });
  await refundPro(app);
  await app.write((tx) => completeTask(tx, first));
  expect((await pendingTimes(app)).slice(0, 3)).toEqual([
    "2027-01-08T20:15",
    "2027-01-08T21:00",
    "2027-01-09T07:00",
  ]);

  const [{ id }] = await tasksThatAre(app, "open");
  const choose = (reminders) => app.write((tx) => editTask(tx, id, { reminders }));
  await choose(set([5, 45], 90));
  await choose(set([5]));
  await app.write((tx) => setQuietHours(tx, null));
  await expect(choose(set([45]))).rejects.toThrow("pro.needed");
  expect(await pendingTimes(app)).toEqual(["2027-01-08T20:55"]);
});

it.each([
  [{ reminders: set([0], 0) }, "reminder.invalidSpan"],
  [{ reminders: set([-5]) }, "reminder.invalidSpan"],
  [{ reminders: set([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]) }, "reminder.tooMany"],
  [{ repeatRule: { mode: "fixed", interval: 366, unit: "day" } }, "repeat.invalidInterval"],
])("refuses %j", async (more, message) => {
  await expect(addTask(await launchReminding(), "Pay", "2027-02-01", more)).rejects.toThrow(
    message,
  );
});
