import { INBOX_ID } from "@packages/domain/list/builtIns";
import { describe, expect, test } from "vitest";

import { hotelPortal } from "../../../../test/fakeNetwork";
import { tasksThatAre } from "../../../../test/reminder/remindingApp";
import { launchSharingApp } from "../../../../test/share/launchSharingApp";
import { deleteList } from "../../commands/list/deleteList";
import { stopSharing } from "../../commands/share/shareCommands";
import { completeTask, reopenTask } from "../../commands/task/completeTask";
import { deleteTasks, restoreTask } from "../../commands/task/deleteTasks";
import { editTask } from "../../commands/task/editTask";

const TWO = [{ title: "Lemonade" }, { title: "Blanket" }];

const move = (tx, app) => editTask(tx, app.ids[0], { listId: INBOX_ID });
const remove = (tx, app) => deleteTasks(tx, [{ id: app.ids[0], listId: app.listId }]);
const stop = (tx, app) => stopSharing(tx, app.listId);

async function run(app, ...commands) {
  for (const command of commands) {
    await app.write((tx) => command(tx, app));
    await app.runner.settle();
  }
}

/** A recipient ticks the next item just ahead of each write. Gives the ticks that succeeded. */
function tickAheadOfWrites(app, answersLost = 0) {
  const accepted = [];
  let writes = 0;
  app.answerWith(async (request) => {
    if (request.method === "GET") return app.server.answer(request);
    const id = app.ids[writes++];
    if ((await app.server.tick(app.shareId, id)) === 200) accepted.push(id);
    const answer = await app.server.answer(request);
    return writes > answersLost ? answer : hotelPortal(request);
  });
  return accepted;
}

describe.each([
  ["its task is moved", [move]],
  ["its task is deleted, and the link later revoked", [remove, stop]],
  ["the link is revoked", [stop]],
  ["the list is deleted", [(tx, app) => deleteList(tx, app.listId, "moveToInbox")]],
  ["the list is deleted with its tasks", [(tx, app) => deleteList(tx, app.listId, "delete")]],
])("a tick at the last moment before %s", (_name, commands) => {
  test.each([0, 1])("reaches the phone, with %i answers lost", async (answersLost) => {
    const app = await launchSharingApp([...TWO, ...TWO, ...TWO]);
    const accepted = tickAheadOfWrites(app, answersLost);
    await run(app, ...commands);
    await app.comeBack();
    expect(JSON.stringify(await app.server.view(app.shareId))).not.toContain(app.ids[0]);

    for (const id of app.ids) await app.write((tx) => restoreTask(tx, id));
    expect(accepted).toContain(app.ids[0]);
    expect(await app.statuses()).toEqual(
      app.ids.map((id) => (accepted.includes(id) ? "done" : "open")),
    );
  });
});

test("however busy the list is, a change takes one write and a revoke two", async () => {
  const app = await launchSharingApp([...TWO, ...TWO]);
  tickAheadOfWrites(app);
  app.sent.length = 0;
  await run(app, move, stop);
  const writes = app.sent.map(({ method }) => method).filter((method) => method !== "GET");
  expect([writes, await app.link()]).toEqual([["PUT", "PUT", "DELETE"], null]);
});

test("a revoke collects a last take-back, and undoes nothing that the owner had not sent", async () => {
  const app = await launchSharingApp([...TWO, { title: "Cups" }]);
  const [slip, done, reopened] = app.ids;
  const tickId = crypto.randomUUID();
  await app.server.tick(app.shareId, slip, tickId);
  await app.server.tick(app.shareId, reopened);
  await app.comeBack();

  app.answerWith(async (request) => {
    if (request.method !== "GET") await app.server.tick(app.shareId, slip, tickId, false);
    return app.server.answer(request);
  });
  await run(app, async (tx) => {
    await completeTask(tx, done);
    await reopenTask(tx, reopened);
    await stop(tx, app);
  });
  expect(await app.statuses()).toEqual(["open", "done", "open"]);
});

test("a repeat that was ticked while it was deleted goes on only once it is restored", async () => {
  const repeatRule = { mode: "fixed", interval: 1, unit: "week" };
  const app = await launchSharingApp([{ title: "Bins", repeatRule }], { now: "2027-01-07T09:30" });
  await app.server.tick(app.shareId, app.ids[0]);
  await run(app, async (tx) => {
    await remove(tx, app);
    await stop(tx, app);
  });
  expect(await tasksThatAre(app, "open")).toEqual([]);
  await app.write((tx) => restoreTask(tx, app.ids[0]));
  expect(await tasksThatAre(app, "open")).toMatchObject([{ due: { date: "2027-01-14" } }]);
});

test("revoking on a server that went back to an older copy reopens nothing", async () => {
  const app = await launchSharingApp(TWO);
  const { repository } = app.server;
  const older = await repository.find(app.shareId);
  await run(app, (tx) => completeTask(tx, app.ids[0]));
  await repository.replace(app.shareId, (await repository.find(app.shareId)).revision, older);
  await run(app, stop);
  expect([await app.statuses(), await app.link()]).toEqual([["done", "open"], null]);
});
