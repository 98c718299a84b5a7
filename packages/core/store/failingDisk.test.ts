import { expect, it, vi } from "vitest";

import { fillableDatabase } from "../../../test/fullDisk";
import { launchOn, newPhone, relaunch } from "../../../test/testApp";
import { completeTask } from "../commands/task/completeTask";
import { createTask } from "../commands/task/createTasks";
import { isDiskFull } from "../lib/refusal";
import { tasks } from "../rows/task/taskTables";
import { answerInBackground } from "../services/reminder/answerNotification";

it("launches and reminds on a full disk, says why a tick fails, and saves again once there is room", async () => {
  let isFull = false;
  const phone = newPhone({ now: "2027-01-07T09:00" });
  phone.permissions.set("notifications", "granted");
  const first = await launchOn({
    ...phone,
    database: fillableDatabase(phone.database, () => isFull),
  });
  await first.runner.settle();
  const due = { date: "2027-01-08", time: "10:00" };
  const id = await first.write((tx) => createTask(tx, { title: "Pay rent", due }));

  isFull = true;
  const app = await relaunch(first);
  await app.runner.settle();
  expect(await phone.notifier.pending()).toMatchObject([{ body: { title: "Pay rent" } }]);
  await expect(app.write((tx) => completeTask(tx, id))).rejects.toSatisfy(isDiskFull);

  const [notification] = await phone.notifier.pending();
  await answerInBackground(app, { notification, action: "done", tappedAt: phone.clock.now() });
  expect(phone.notifier.fired.at(-1).body.text).toMatch("out of space");

  isFull = false;
  expect(await app.write((tx) => completeTask(tx, id))).toBe(true);
});

it("saves again after a fault that stopped even the rollback", async () => {
  const phone = newPhone();
  const connection = await phone.database.open();
  const app = await launchOn({ ...phone, database: { open: async () => connection } });

  const interrupted = app.write(async (tx) => {
    await createTask(tx, { title: "Half" });
    const { query } = connection;
    vi.spyOn(connection, "query").mockImplementation((sql, params) =>
      ["commit", "rollback"].includes(sql)
        ? Promise.reject(new Error("disk I/O error"))
        : query(sql, params),
    );
  });
  await expect(interrupted).rejects.toThrow("disk I/O error");
  connection.query.mockRestore();

  await app.write((tx) => createTask(tx, { title: "Whole" }));
  expect(await app.read((db) => db.select().from(tasks))).toMatchObject([{ title: "Whole" }]);
});
