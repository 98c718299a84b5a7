import { dueFromText, dueToText } from "@packages/domain/due/due";
import { INBOX_ID, PRESET_COLORS } from "@packages/domain/list/builtIns";
import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { eq } from "drizzle-orm";
import { expect, it } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import { refundPro, unlockPro } from "../../../../test/unlockPro";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { readTemplateDetail, readTemplates } from "../../queries/template/templateQueries";
import { lists } from "../../rows/list/listTables";
import { tasks } from "../../rows/task/taskTables";
import { createList } from "../list/createList";
import { completeTask, reopenTask } from "../task/completeTask";
import { createTasks } from "../task/createTasks";
import { takeBackTasks } from "../task/takeBackTasks";
import {
  applyTemplate,
  createTemplate,
  deleteTemplate,
  saveListAsTemplate,
  saveTemplateItems,
} from "./templateCommands";

async function launch(now?) {
  const app = await launchTestApp({ now });
  await unlockPro(app);
  const listId = await app.write((tx) =>
    createList(tx, { name: "Travel", colorHex: PRESET_COLORS.blue }),
  );
  const tasksThatAre = async (status) => {
    const rows = await app.read((db) =>
      db.select().from(tasks).where(eq(tasks.status, status)).orderBy(tasks.sortIndex),
    );
    return rows.map((task) => [task.title, task.due && dueToText(task.due), task.listId]);
  };
  const create = (items) => app.write((tx) => createTemplate(tx, "Trip", items));
  const itemsOf = async (id) => (await app.read((db) => readTemplateDetail(db, id))).items;
  return { app, listId, tasksThatAre, create, itemsOf };
}

it("counts days from the local today, and keeps times across a clock change", async () => {
  const { app, listId, tasksThatAre, create } = await launch("2027-03-27T00:30");
  const id = await create([
    { title: "Buy a map", offsetDays: null },
    { title: "Unpack", offsetDays: 10 },
    { title: "Check in", listId, offsetDays: 2, time: "08:00" },
    { title: "Pack" },
  ]);
  await app.write((tx) => applyTemplate(tx, id));
  expect(await tasksThatAre("open")).toEqual([
    ["Pack", "2027-03-27", INBOX_ID],
    ["Check in", "2027-03-29T08:00", listId],
    ["Unpack", "2027-04-06", INBOX_ID],
    ["Buy a map", null, INBOX_ID],
  ]);
});

it("sends a draft whose list is gone to the Inbox", async () => {
  const { app, listId, tasksThatAre, create, itemsOf } = await launch();
  const id = await create([{ title: "Pack", listId }]);
  await app.write(({ db }) => db.delete(lists).where(eq(lists.id, listId)));
  expect(await itemsOf(id)).toMatchObject([{ list: { isInbox: true } }]);
  await app.write((tx) => applyTemplate(tx, id));
  expect(await tasksThatAre("open")).toEqual([["Pack", "2027-01-07", INBOX_ID]]);
});

it("takes back one use on Undo, except what was ticked", async () => {
  const { app, tasksThatAre, create } = await launch();
  const id = await create([{ title: "Pack" }, { title: "Lock up" }]);
  await app.write((tx) => applyTemplate(tx, id));
  const again = await app.write((tx) => applyTemplate(tx, id));
  await app.write((tx) => completeTask(tx, again[0]));
  await app.write((tx) => takeBackTasks(tx, again));
  expect(await tasksThatAre("open")).toHaveLength(2);
  expect(await tasksThatAre("done")).toHaveLength(1);
});

it("saves a list's open tasks, with the earliest date as the first day", async () => {
  const { app, listId, itemsOf } = await launch();
  const save = () => app.write((tx) => saveListAsTemplate(tx, listId, "Travel"));
  await expect(save()).rejects.toThrow("template.listEmpty");

  const [done] = await app.write((tx) =>
    createTasks(tx, [
      { title: "Book", listId, due: dueFromText("2027-01-02") },
      { title: "Socks", listId },
      { title: "Check in", listId, due: dueFromText("2027-03-02T08:00") },
      { title: "Pack", listId, due: dueFromText("2027-02-27") },
      { title: "Elsewhere" },
    ]),
  );
  await app.write((tx) => completeTask(tx, done));
  expect(await itemsOf((await save()).templateId)).toMatchObject([
    { title: "Pack", listId, offsetDays: 0, time: null },
    { title: "Check in", listId, offsetDays: 3, time: "08:00" },
    { title: "Socks", listId, offsetDays: null, time: null },
  ]);
});

it("edits an item in its place", async () => {
  const { app, create, itemsOf } = await launch();
  const id = await create([{ title: "Pack" }, { title: "Lock up" }]);
  const [first] = await itemsOf(id);
  await app.write((tx) => saveTemplateItems(tx, id, [{ ...first, title: "Pack light" }]));
  expect(await itemsOf(id)).toMatchObject([{ title: "Pack light" }, { title: "Lock up" }]);
});

it.each([
  ["template.tooManyItems", Array(501).fill({ title: "Pack" })],
  ["template.badOffset", [{ title: "Pack", offsetDays: -1 }]],
  ["task.titleEmpty", [{ title: "Pack" }, { title: " " }]],
])("refuses with %s, and saves nothing", async (message, items) => {
  const { app, create } = await launch();
  await expect(create(items)).rejects.toThrow(message);
  expect(await app.read((db) => readTemplates(db, 10))).toEqual([]);
});

it("keeps templates after a refund, and lets them be deleted", async () => {
  const { app, create } = await launch();
  const id = await create([{ title: "Pack" }]);
  await refundPro(app);
  expect(await app.read((db) => readTemplates(db, 10))).toEqual([
    { id, name: "Trip", itemCount: 1 },
  ]);
  await app.write((tx) => deleteTemplate(tx, id));
  expect(await app.read((db) => readTemplates(db, 10))).toEqual([]);
});

it("keeps all of a task but its files, and says when it had some", async () => {
  const { app, listId } = await launch();
  const content = {
    title: "Bins",
    notes: "The green one",
    listId,
    requireProof: true,
    repeatRule: { mode: "fixed", interval: 1, unit: "week", weekdays: [1] },
  };
  const attachments = [{ kind: "photo", filePath: "media/bins.jpg" }];
  await app.write((tx) => createTasks(tx, [{ ...content, attachments }]));
  const saved = await app.write((tx) => saveListAsTemplate(tx, listId, "Week"));
  expect(saved.leavesOutFiles).toBe(true);

  const [id] = await app.write((tx) => applyTemplate(tx, saved.templateId));
  expect(await app.read((db) => readTaskDetail(db, id))).toMatchObject({
    ...content,
    due: dueFromText("2027-01-11"),
    attachments: [],
  });
});

it("makes no second series of an older instance that was reopened", async () => {
  const { app, listId } = await launch();
  const repeatRule = { mode: "fixed", unit: "month", interval: 1 };
  const ids = await app.write(async (tx) => {
    const [id] = await createTasks(tx, [
      { title: "Rent", listId, repeatRule, due: { date: "2027-01-08", time: null } },
    ]);
    await completeTask(tx, id);
    await completeTask(tx, (await readTaskDetail(tx.db, id)).successorId);
    await reopenTask(tx, id);
    return applyTemplate(tx, (await saveListAsTemplate(tx, listId, "Bills")).templateId);
  });
  const made = await app.read((db) => Promise.all(ids.map((id) => readTaskDetail(db, id))));
  expect(made).toHaveLength(2);
  expect(made.filter((task) => task.repeatRule)).toHaveLength(1);
});

it("keeps the rent's sum, but neither that of one instalment nor a reduced one", async () => {
  const { app, listId } = await launch();
  const sum = { amount: "99.00", reference: "Flat 4", sources: {} };
  const rent = { ...EMPTY_PAYMENT, ...sum, payee: "Quill" };
  const plan = { ...rent, instalments: [{ ...sum, date: "2027-01-15" }] };
  const slips = {
    ...plan,
    instalments: [...plan.instalments, { ...sum, reference: "Rate 2", date: "2027-02-15" }],
  };
  const source = { filePath: "media/fine.jpg", boxes: [], discountEnds: "2027-01-15" };
  const fine = { ...rent, sources: { amount: source } };
  const ids = await app.write(async (tx) => {
    await createTasks(
      tx,
      [rent, plan, slips, fine].map((payment) => ({ title: "Pay", listId, payment })),
    );
    return applyTemplate(tx, (await saveListAsTemplate(tx, listId, "Bills")).templateId);
  });
  expect(
    await app.read((db) => Promise.all(ids.map((id) => readTaskDetail(db, id)))),
  ).toMatchObject([
    { payment: rent },
    { payment: { ...rent, amount: null } },
    { payment: { ...EMPTY_PAYMENT, payee: "Quill" } },
    { payment: { ...rent, amount: null } },
  ]);
});
