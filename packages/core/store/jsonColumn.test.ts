import { sql } from "drizzle-orm";
import { expect, it } from "vitest";

import { addMedia } from "../../../test/backup/household";
import { launchTestApp, relaunch } from "../../../test/testApp";
import { createTask } from "../commands/task/createTasks";
import { readToday } from "../queries/today/todayQuery";
import { drafts } from "../rows/draft/draftTables";
import { findNewestDraft, findNewestDraftTitle, keepDraft } from "../rows/draft/keptDrafts";
import { findTask, updateTask } from "../rows/task/taskRows";
import { tasks } from "../rows/task/taskTables";

const repeatRule = { mode: "fixed", interval: 1, unit: "day" };

it("writes nothing that it could not read", async () => {
  const app = await launchTestApp();
  const id = await app.write((tx) => createTask(tx, { title: "Pills", repeatRule }));
  const task = await app.read((db) => findTask(db, id));
  await expect(
    app.write((tx) => updateTask(tx, task, { repeatRule: { ...repeatRule, interval: 0 } })),
  ).rejects.toThrow("repeat_rule does not fit its schema");
  expect(await app.read((db) => findTask(db, id))).toEqual(task);
});

it("refuses to read a value of another shape, and Today reads none", async () => {
  const app = await launchTestApp();
  const id = await app.write(async (tx) => {
    const taskId = await createTask(tx, { title: "Pills", repeatRule });
    await keepDraft(tx, "Rent", { id: "a", now: tx.now, chosen: {} });
    await tx.db.run(sql`update ${tasks} set repeat_rule = '{}', repeat_slot = '{}'`);
    await tx.db.run(sql`update ${drafts} set content = '{}'`);
    return taskId;
  });
  app.runner.stop();
  await expect(app.read((db) => findTask(db, id))).rejects.toThrow("does not fit");
  await expect(app.read(findNewestDraft)).rejects.toThrow("does not fit");

  const today = await app.read((db) => readToday(db, "2027-01-07", 10));
  expect(today.dated).toMatchObject([{ title: "Pills", repeats: true }]);
  expect(await app.read(findNewestDraftTitle)).toEqual({ title: "Rent" });
});

it("keeps a draft's file that stands under a key which the schema has lost", async () => {
  const first = await launchTestApp();
  const path = await addMedia(first);
  await first.write(async (tx) => {
    await keepDraft(tx, "Rent", { id: "a", now: tx.now, chosen: {} });
    await tx.db.run(
      sql`update ${drafts} set content = json_set(content, '$.picture.file', ${path})`,
    );
  });
  const app = await relaunch(first);
  await app.runner.settle();
  expect(await app.ports.files.list("media")).toEqual([path]);
});
