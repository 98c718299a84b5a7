import { INBOX_ID } from "@packages/domain/list/builtIns";
import { expect, test, vi } from "vitest";

import { launchSharingApp } from "../../../../test/share/launchSharingApp";
import { deleteList } from "../../commands/list/deleteList";
import { editList } from "../../commands/list/editList";
import { completeWithProof } from "../../commands/proof/proofCommands";
import { shareList, stopSharing } from "../../commands/share/shareCommands";
import { completeTask, reopenTask } from "../../commands/task/completeTask";
import { createTask } from "../../commands/task/createTasks";
import { deleteTasks } from "../../commands/task/deleteTasks";
import { editTask } from "../../commands/task/editTask";
import { readShares } from "../../rows/share/shareRows";
import { readHistory } from "../../rows/task/taskHistory";

const DAY = 24 * 60 * 60_000;
const TWO = [{ title: "Lemonade" }, { title: "Blanket" }];
const onPage = async (app) =>
  (await app.server.view(app.shareId)).items.map(({ title, done }) => [title, done]);

test("an open app hears of a tick by itself, with its clock standing still", async () => {
  const app = await launchSharingApp([{ title: "Pack stove" }], { now: "2027-07-23T18:00" });
  expect(await app.server.tick(app.shareId, app.ids[0])).toBe(200);
  await vi.waitFor(async () => {
    await app.runner.settle();
    expect(await app.statuses()).toEqual(["done"]);
  }, 20_000);
});

test("a recipient's tick stops the reminders, continues the repeat and is named in the history", async () => {
  const app = await launchSharingApp([
    {
      title: "Water the plants",
      due: { date: "2027-01-07", time: "18:00" },
      repeatRule: { mode: "afterCompletion", interval: 3, unit: "day" },
      requireProof: true,
    },
  ]);
  const reminderTimes = async () =>
    (await app.ports.notifier.pending()).map(({ at }) => new Date(at).toISOString());
  app.ports.permissions.set("notifications", "granted");
  const tickId = crypto.randomUUID();
  await app.server.tick(app.shareId, app.ids[0], tickId);
  await app.comeBack();

  expect(await app.read((db) => readHistory(db, app.ids[0], 1))).toMatchObject([
    { change: { kind: "completed" }, source: "link" },
  ]);
  expect(await reminderTimes()).toEqual(["2027-01-10T17:00:00.000Z"]);
  expect(await onPage(app)).toEqual([["Water the plants", true]]);

  await app.server.tick(app.shareId, app.ids[0], tickId, false);
  await app.comeBack();
  expect(await reminderTimes()).toEqual(["2027-01-07T17:00:00.000Z"]);
  expect(await onPage(app)).toEqual([["Water the plants", false]]);
});

test("ticks on a repeat and on its successor, taken back together, leave one task", async () => {
  const repeatRule = { mode: "fixed", interval: 1, unit: "day" };
  const app = await launchSharingApp([{ title: "Bins", repeatRule }]);
  const ticks = [];
  for (const tickId of [crypto.randomUUID(), crypto.randomUUID()]) {
    const { id } = (await app.server.view(app.shareId)).items.find((item) => !item.done);
    ticks.push([id, tickId]);
    await app.server.tick(app.shareId, id, tickId);
    await app.comeBack();
    app.ports.clock.advance(DAY);
    await app.comeBack();
  }
  // An app that is online could hear of the first before the second.
  app.ports.network.setOnline(false);
  for (const tick of ticks) await app.server.tick(app.shareId, ...tick, false);
  app.ports.network.setOnline(true);
  await app.comeBack();
  expect(await onPage(app)).toEqual([["Bins", false]]);
});

test("a deleted task leaves the link, whether it was open or done", async () => {
  const app = await launchSharingApp(TWO);
  await app.write((tx) => completeTask(tx, app.ids[0]));
  const both = app.ids.map((id) => ({ id, listId: app.listId }));
  await app.write((tx) => deleteTasks(tx, both));
  await app.runner.settle();
  expect(await onPage(app)).toEqual([]);
});

test("a clock that is set back doesn't show a task done long ago as open", async () => {
  const app = await launchSharingApp([]);
  const { clock } = app.ports;
  await app.write(async (tx) => {
    const id = await createTask(tx, { title: "Lemonade", listId: app.listId });
    await completeTask(tx, id, { at: clock.now() - 8 * DAY });
  });
  await app.runner.settle();
  clock.set(clock.now() - 2 * DAY);
  await app.comeBack();
  expect(await onPage(app)).toEqual([]);
});

test("nothing but the name, titles, ticks and ids ever leaves the phone", async () => {
  const app = await launchSharingApp([
    {
      title: "Lemonade",
      notes: "Door code 4711",
      due: { date: "2027-03-03", time: "08:30" },
      attachments: [
        { kind: "photo", filePath: "media/letter.jpg", ocrText: "Dear Ms Weber" },
        { kind: "voiceMemo", filePath: "media/memo.wav", transcript: "The cloudy kind" },
      ],
    },
    { title: "See the doctor", listId: INBOX_ID },
  ]);
  for (const command of [
    (tx) => editTask(tx, app.ids[0], { notes: "Door code 4712" }),
    (tx) => completeTask(tx, app.ids[0]),
    (tx) => reopenTask(tx, app.ids[0]),
    (tx) => stopSharing(tx, app.listId),
  ]) {
    await app.write(command);
    await app.runner.settle();
  }

  // Every byte is accounted for: what remains after the random ids is spelled out here.
  const put = (seq, ticks, retract) =>
    `{"v":1,"seq":${seq},"name":"Picnic","items":[{"id":ID,"title":"Lemonade","ticks":[${ticks}]}],"retract":[${retract}],"seenSeq":${seq - 1}}`;
  expect(app.sent.flatMap(({ body }) => body.replace(/"[\da-f-]{36}"/g, "ID") || [])).toEqual([
    put(1, "", ""),
    put(2, "ID", ""),
    put(3, "", "ID"),
    '{"v":1,"seq":4,"name":"Picnic","items":[],"retract":[],"seenSeq":3}',
  ]);
  expect(new Set(app.sent.map(({ url }) => url))).toEqual(
    new Set([`https://share.example/lists/${app.shareId}`]),
  );
  const headers = app.sent.flatMap((request) =>
    Object.entries(request.headers).map((header) =>
      header.join(": ").replace(/[\w-]{22,}/, "HASH"),
    ),
  );
  expect([...new Set(headers)].sort()).toEqual([
    "accept: application/json",
    "authorization: Bearer HASH",
    "content-type: application/json",
    'if-none-match: "HASH"',
    "prefer: wait=25",
  ]);
});

test("after a revoke a tick gets 410 and its task stays open; sharing again makes a new link", async () => {
  const app = await launchSharingApp(TWO, { now: "2027-07-17T12:00" });
  await app.write((tx) => stopSharing(tx, app.listId));
  await app.runner.settle();
  app.ports.clock.advance(5 * 60_000);
  expect(await app.server.tick(app.shareId, app.ids[0])).toBe(410);
  await app.comeBack();
  expect([await app.statuses(), await app.read(readShares)]).toEqual([["open", "open"], []]);

  const again = await app.write((tx) => shareList(tx, app.listId));
  await app.runner.settle();
  expect(await app.server.view(again)).toMatchObject({ name: "Picnic" });
  expect(await app.server.view(app.shareId)).toMatchObject({ error: "revoked" });
});

test("moving a task or deleting the list offline keeps earlier ticks, and the link is revoked", async () => {
  const app = await launchSharingApp(TWO);
  for (const [index, command] of [
    (tx) => editTask(tx, app.ids[0], { listId: INBOX_ID }),
    (tx) => deleteList(tx, app.listId, "moveToInbox"),
  ].entries()) {
    app.ports.network.setOnline(false);
    expect(await app.server.tick(app.shareId, app.ids[index])).toBe(200);
    await app.write(command);
    await app.runner.settle();
    app.ports.network.setOnline(true);
    await app.runner.settle();
  }
  expect(await app.statuses()).toEqual(["done", "done"]);
  expect(await app.server.view(app.shareId)).toMatchObject({ error: "revoked" });
});

test("a new name reaches the link, and done tasks leave it after seven days but can be reopened", async () => {
  const app = await launchSharingApp(TWO);
  await app.server.tick(app.shareId, app.ids[0]);
  await app.write((tx) => editList(tx, app.listId, { name: "Beach" }));
  await app.runner.settle();
  app.ports.clock.advance(7 * DAY + 1);
  await app.comeBack();
  expect(await app.server.view(app.shareId)).toMatchObject({
    name: "Beach",
    items: [{ title: "Blanket" }],
  });

  await app.write((tx) => reopenTask(tx, app.ids[0]));
  await app.runner.settle();
  expect(await onPage(app)).toEqual([
    ["Lemonade", false],
    ["Blanket", false],
  ]);
});

test("a list past 500 tasks says how many are left out, and open tasks get the room", async () => {
  const app = await launchSharingApp(
    Array.from({ length: 502 }, (_, n) => ({ title: `Box ${n}` })),
  );
  expect(await app.link()).toMatchObject({ status: "upToDate", leftOut: 2 });
  await app.write((tx) => completeTask(tx, app.ids[0]));
  await app.runner.settle();
  const page = await onPage(app);
  expect([page.length, page[0], page.at(-1)]).toEqual([500, ["Box 1", false], ["Box 500", false]]);
});

test("a link is up to date only while the phone keeps hearing so", async () => {
  const app = await launchSharingApp(TWO);
  const { clock, network } = app.ports;
  const checkedAt = clock.now();
  network.setOnline(false);
  clock.advance(3 * DAY);
  await app.comeBack();
  expect(await app.link()).toMatchObject({ status: "unchecked", checkedAt });
  network.setOnline(true);
  await app.runner.settle();
  expect(await app.link()).toMatchObject({ status: "upToDate", checkedAt: clock.now() });
});

test("an app that stays open keeps its link checked, and takes done items off after seven days", async () => {
  const app = await launchSharingApp(TWO);
  await app.write((tx) => completeTask(tx, app.ids[0]));
  await app.runner.settle();
  const lengths = [];
  for (let day = 1; day <= 8; day++) {
    app.ports.clock.advance(DAY);
    await vi.waitFor(async () => {
      await app.runner.settle();
      expect(await app.link()).toMatchObject({ status: "upToDate" });
    }, 20_000);
    lengths.push((await onPage(app)).length);
  }
  expect(lengths).toEqual([2, 2, 2, 2, 2, 2, 2, 1]);
});

test.each([{ filePath: "media/proof.jpg", width: 4, height: 3 }, null])(
  "the owner's proof %j keeps a task done that a recipient ticked meanwhile and then unticks",
  async (photo) => {
    const app = await launchSharingApp([{ title: "Lock up", requireProof: true }]);
    const tickId = crypto.randomUUID();
    await app.server.tick(app.shareId, app.ids[0], tickId);
    await app.comeBack();
    await app.write((tx) => completeWithProof(tx, app.ids[0], photo));
    await app.server.tick(app.shareId, app.ids[0], tickId, false);
    await app.comeBack();
    expect([await app.statuses(), await onPage(app)]).toEqual([["done"], [["Lock up", true]]]);
  },
);
