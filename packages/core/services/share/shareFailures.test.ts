import { expect, test, vi } from "vitest";

import { hotelPortal } from "../../../../test/fakeNetwork";
import { launchSharingApp } from "../../../../test/share/launchSharingApp";
import { createMemoryShareServer } from "../../../../test/share/memoryShareServer";
import { createList } from "../../commands/list/createList";
import { restoreShares } from "../../commands/share/restoreShares";
import { resumeSharing, shareList, stopSharing } from "../../commands/share/shareCommands";
import { completeTask, reopenTask } from "../../commands/task/completeTask";
import { readShares, updateShare } from "../../rows/share/shareRows";
import { shares } from "../../rows/share/shareTables";

const TWO = [{ title: "Lemonade" }, { title: "Blanket" }];
const doneOnPage = async (app) =>
  (await app.server.view(app.shareId)).items.map(({ done }) => done);

async function complete(app, index) {
  await app.write((tx) => completeTask(tx, app.ids[index]));
  await app.runner.settle();
}

async function pass(app, milliseconds) {
  app.ports.clock.advance(milliseconds);
  await app.runner.reconcile(["share"]);
}

const shareAnother = (app, name) =>
  app.write(async (tx) => shareList(tx, await createList(tx, { name, colorHex: "#16a34a" })));

test.each([
  ["a hotel's portal", hotelPortal],
  ["a proxy's 404", () => new Response("Not found", { status: 404 })],
  ["a bare 204", () => new Response(null, { status: 204 })],
  [
    "a 410 for another list",
    () => Response.json({ v: 1, shareId: "other", error: "revoked" }, { status: 410 }),
  ],
  [
    "another list's view",
    () => Response.json({ v: 1, shareId: "other", seq: 2, name: "Other", items: [] }),
  ],
])("%s neither empties the queue nor counts as a revoke", async (_name, impostor) => {
  const app = await launchSharingApp(TWO);
  app.answerWith(impostor);
  await complete(app, 0);
  expect(await app.link()).toMatchObject({ status: "waiting" });
  app.answerWith(app.server.answer);
  await pass(app, 1000);
  expect(await doneOnPage(app)).toEqual([true, false]);

  app.answerWith((request) => (request.method === "GET" ? app.server.answer : impostor)(request));
  await app.write((tx) => stopSharing(tx, app.listId));
  await app.runner.settle();
  expect(await app.link()).toMatchObject({ status: "revoking" });
  app.answerWith(app.server.answer);
  await pass(app, 1000);
  expect(await app.link()).toBeNull();
});

test("sending backs off, and waits out a Retry-After whatever else happens", async () => {
  const app = await launchSharingApp(TWO);
  app.answerWith(() => new Response(null, { status: 502 }));
  await complete(app, 0);
  app.sent.length = 0;
  for (let second = 0; second < 60; second++) await pass(app, 1000);
  expect([5, 6, 7]).toContain(app.sent.length);

  app.answerWith(() => new Response(null, { status: 429, headers: { "Retry-After": "120" } }));
  await app.comeBack();
  app.answerWith(app.server.answer);
  app.sent.length = 0;
  await complete(app, 1);
  await app.comeBack();
  await pass(app, 119_000);
  expect(app.sent).toEqual([]);
  await pass(app, 20_000);
  expect(app.sent.filter(({ method }) => method === "PUT")).toHaveLength(1);
  expect(await doneOnPage(app)).toEqual([true, true]);
});

test("a PUT that turns up long after a reopen doesn't complete the task again", async () => {
  const app = await launchSharingApp(TWO);
  const late = [];
  app.answerWith((request) => {
    if (request.method === "GET") return app.server.answer(request);
    late.push(request);
    return hotelPortal(request);
  });
  await complete(app, 0);
  app.answerWith(app.server.answer);
  await app.write((tx) => reopenTask(tx, app.ids[0]));
  await app.comeBack();
  await app.server.answer(late[0]);
  await app.comeBack();
  expect(await app.statuses()).toEqual(["open", "open"]);
});

test("a request that hangs is given up, and tried again", async () => {
  const app = await launchSharingApp(TWO);
  app.answerWith(() => {
    app.answerWith(app.server.answer);
    app.ports.clock.advance(15_000);
    return new Promise(() => {});
  });
  await complete(app, 0);
  await pass(app, 1000);
  expect(await doneOnPage(app)).toEqual([true, false]);
});

test("a 404 after a first PUT that was lost is no revoke", async () => {
  const app = await launchSharingApp(TWO);
  app.answerWith(hotelPortal);
  const shareId = await shareAnother(app, "Camping");
  await app.runner.settle();
  app.answerWith(app.server.answer);
  await app.comeBack();
  expect(await app.server.view(shareId)).toMatchObject({ name: "Camping" });
});

test("a server that no longer knows the list shows it as revoked, with every task kept", async () => {
  const app = await launchSharingApp(TWO);
  app.answerWith(createMemoryShareServer().answer);
  await complete(app, 0);
  expect([(await app.link()).status, await app.statuses()]).toEqual(["revoked", ["done", "open"]]);
});

test("a server that went back to an older copy reopens nothing, and gets the ticks again", async () => {
  const app = await launchSharingApp(TWO);
  const { repository } = app.server;
  const older = await repository.find(app.shareId);
  await complete(app, 0);
  await repository.replace(app.shareId, (await repository.find(app.shareId)).revision, older);
  await app.comeBack();
  expect([await app.statuses(), await doneOnPage(app)]).toEqual([
    ["done", "open"],
    [true, false],
  ]);
});

test("a phone that finds a higher seq pauses, until its owner resumes", async () => {
  const app = await launchSharingApp(TWO);
  await complete(app, 0);
  await app.write((tx) => updateShare(tx, app.shareId, { seq: 1, confirmedSeq: 1 }));
  await complete(app, 1);
  expect([(await app.link()).status, await doneOnPage(app)]).toEqual(["paused", [true, false]]);

  await app.write((tx) => resumeSharing(tx, app.listId));
  await app.runner.settle();
  expect([(await app.link()).status, await doneOnPage(app)]).toEqual(["upToDate", [true, true]]);
});

test("a restore pauses the backup's links, keeps queued revokes and revokes links that it lacks", async () => {
  const app = await launchSharingApp(TWO);
  const stopped = await shareAnother(app, "Stopped since");
  await app.runner.settle();
  const inBackup = await app.read(readShares);
  const newer = await shareAnother(app, "Shared since");
  await app.runner.settle();

  await app.write(async (tx) => {
    await updateShare(tx, stopped, { state: "revoking" });
    const onPhone = await readShares(tx.db);
    await tx.db.delete(shares);
    await tx.db.insert(shares).values(inBackup);
    await restoreShares(tx, onPhone);
  });
  await app.runner.settle();
  expect(await app.read(readShares)).toMatchObject([{ id: app.shareId, state: "paused" }]);
  expect(await Promise.all([app.shareId, stopped, newer].map(app.server.view))).toMatchObject([
    { name: "Picnic" },
    { error: "revoked" },
    { error: "revoked" },
  ]);
});

test("with many links only three requests wait, which leaves the phone room to send", async () => {
  const app = await launchSharingApp(TWO);
  for (const name of ["A", "B", "C", "D", "E"]) await shareAnother(app, name);
  await app.runner.settle();
  const watching = () => app.sent.filter(({ headers }) => headers["if-none-match"]);
  await vi.waitFor(() => expect(watching()).toHaveLength(6), 20_000);
  expect(watching().filter(({ headers }) => headers.prefer)).toHaveLength(3);
});
