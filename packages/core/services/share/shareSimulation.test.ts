import fc from "fast-check";
import { expect, test } from "vitest";

import { hotelPortal } from "../../../../test/fakeNetwork";
import { createMemoryShareServer } from "../../../../test/share/memoryShareServer";
import { newPhone } from "../../../../test/testApp";
import { createList } from "../../commands/list/createList";
import { shareList, stopSharing } from "../../commands/share/shareCommands";
import { completeTask, reopenTask } from "../../commands/task/completeTask";
import { createTasks } from "../../commands/task/createTasks";
import { deleteTasks, restoreTask } from "../../commands/task/deleteTasks";
import { editTask } from "../../commands/task/editTask";
import { openCore } from "../../openCore";
import { readListLink } from "../../queries/share/shareQueries";
import { requireTask } from "../../rows/task/taskRows";
import { currentMoment } from "../../store/store";

const ACTIONS = ["complete", "reopen", "reopen", "rename", "deleteOrRestore", "tick", "takeBack"];
const EVENTS = ["sync", "sync", "sync", "deliverLate", "restartPhone", "restartServer"];
const FATES = ["arrives", "arrives", "arrives", "repeated", "replyLost", "late", "lost"];

const action = (kinds) => fc.record({ kind: fc.constantFrom(...kinds), pick: fc.nat(99) });
const scenario = fc.record({
  steps: fc.array(action([...ACTIONS, ...EVENTS]), { minLength: 40, maxLength: 40 }),
  endsInRevoke: fc.boolean(),
  fates: fc.infiniteStream(fc.constantFrom(...FATES)),
  // What the owner or a recipient does while an answer is on its way to the phone.
  meanwhile: fc.infiniteStream(fc.option(action(ACTIONS), { freq: 2 })),
});

async function simulate({ steps, endsInRevoke, fates, meanwhile }) {
  const ports = newPhone();
  const sqlite = await ports.database.open();
  await sqlite.query("pragma synchronous = off");
  await sqlite.query("pragma journal_mode = memory");
  ports.database.open = async () => sqlite;
  // The scenario, and not the runner, decides when the phone talks.
  async function launch() {
    const core = await openCore(ports);
    core.runner.stop();
    return core;
  }
  let app = await launch();
  let server = createMemoryShareServer();
  let isHealed = true;
  const write = (command, ...input) => app.store.write((tx) => command(tx, ...input));
  const readTask = (id) => app.store.read((db) => requireTask(db, id));

  const listId = await write(createList, { name: "Picnic", colorHex: "#16a34a" });
  const readLink = () =>
    app.store.read((db) => readListLink(db, listId, currentMoment(ports.clock)));
  const taskIds = await write(
    createTasks,
    ["Cups", "Rug"].map((title) => ({ title, listId })),
  );
  const shareId = await write(shareList, listId);

  // What people did and saw, kept without the app's or the server's help.
  const truth = taskIds.map((id) => ({ id, isOwnerDone: false, isDeleted: false, ticks: [] }));
  const late = [];
  let seenSeq = 0;

  async function transmit(deliver) {
    const fate = isHealed ? "arrives" : fates.next().value;
    if (fate === "late" || fate === "repeated") late.push(deliver);
    if (fate === "late" || fate === "lost") return null;
    const reply = await deliver();
    return fate === "replyLost" ? null : reply;
  }

  ports.network.routeTo(async (request) => {
    const reply = await transmit(() => server.answer(request.clone()));
    if (!reply) return hotelPortal(request);
    if (!isHealed) await perform(meanwhile.next().value);
    if (reply.status !== 200) return reply;
    const { seq, items, removed } = await reply.clone().json();
    const shown = JSON.stringify([items, seq > seenSeq && removed]);
    seenSeq = seq;
    for (const { ticks, isDeleted } of truth.filter(({ id }) => shown.includes(id)))
      for (const tick of ticks) tick.isSeen = shown.includes(tick.id) || (isDeleted && tick.isSeen);
    return reply;
  });

  const sendTick = (item, tick, done) =>
    transmit(async () => {
      if ((await server.tick(shareId, item.id, tick.id, done)) === 200)
        tick[done ? "isAccepted" : "isTakenBack"] = true;
    });

  const actions = {
    async complete(item) {
      await write(completeTask, item.id);
      item.isOwnerDone ||= !item.isDeleted;
    },
    async reopen(item) {
      if (!(await write(reopenTask, item.id))) return;
      item.isOwnerDone = false;
      for (const tick of item.ticks) tick.isReopened ||= tick.isSeen;
    },
    rename: (item, pick) => write(editTask, item.id, { title: `Thing ${pick}` }),
    deleteOrRestore(item) {
      item.isDeleted = !item.isDeleted;
      return item.isDeleted
        ? write(deleteTasks, [{ id: item.id, listId }])
        : write(restoreTask, item.id);
    },
    tick(item) {
      item.ticks.push({ id: crypto.randomUUID() });
      return sendTick(item, item.ticks.at(-1), true);
    },
    takeBack: (item) => item.ticks.length > 0 && sendTick(item, item.ticks.at(-1), false),
    deliverLate: (_item, pick) => late.splice(pick % late.length, 1)[0]?.(),
    sync() {
      ports.clock.advance(60_000);
      return app.reconcilers.share.run();
    },
    async restartPhone() {
      app = await launch();
    },
    restartServer() {
      server = createMemoryShareServer(server.repository);
    },
  };
  const perform = (step) => step && actions[step.kind](truth[step.pick % truth.length], step.pick);

  await actions.sync();
  isHealed = false;
  for (const step of steps) {
    await perform(step);
    // Not even for a moment may the phone forget what its owner did, or what it was shown.
    for (const { id, isOwnerDone, ticks } of truth.filter(({ isDeleted }) => !isDeleted)) {
      const isDone = isOwnerDone || ticks.some((tick) => tick.isSeen && !tick.isReopened);
      expect((await readTask(id)).status).toBe(isDone ? "done" : "open");
    }
  }

  if (endsInRevoke) await write(stopSharing, listId);
  while (endsInRevoke && (await readLink())) await actions.sync();

  isHealed = true;
  for (const item of truth) if (item.isDeleted) await actions.deleteOrRestore(item);
  await actions.sync();
  for (const deliver of late) await deliver();
  await actions.sync();

  const tasks = await Promise.all(taskIds.map(readTask));
  const onPhone = tasks.map(({ id, title, status }) => ({ id, title, done: status === "done" }));
  // A task that is deleted when its link goes keeps even a tick that was taken back: done wins.
  const stands = ({ isAccepted, isReopened, isTakenBack, isSeen }) =>
    isAccepted && !isReopened && (!isTakenBack || (endsInRevoke && isSeen));
  expect(onPhone.map((item) => item.done)).toEqual(
    truth.map((item) => item.isOwnerDone || item.ticks.some(stands)),
  );
  expect([await server.view(shareId), await readLink()]).toMatchObject(
    endsInRevoke ? [{ error: "revoked" }, null] : [{ items: onPhone }, { status: "upToDate" }],
  );
  await app.store.close();
}

test("with lost, repeated and late messages, restarts and a revoke, no tick or reopen is lost", () =>
  fc.assert(fc.asyncProperty(fc.noBias(scenario), simulate), {
    numRuns: Number(process.env.SIMULATION_RUNS ?? 50),
    endOnFailure: true,
  }));
