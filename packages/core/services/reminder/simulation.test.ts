import { isLater } from "@packages/domain/due/postponeOptions";
import { instantOf, momentAt } from "@packages/domain/time/timeZone";
import { MINUTE_MS, addDays } from "@packages/domain/time/wallTime";
import fc from "fast-check";
import { expect, it } from "vitest";

import { launchReminding, tasksThatAre } from "../../../../test/reminder/remindingApp";
import { relaunch } from "../../../../test/testApp";
import { undoTick } from "../../commands/proof/proofCommands";
import { completeTask } from "../../commands/task/completeTask";
import { createTask } from "../../commands/task/createTasks";
import { deleteTasks, restoreTask } from "../../commands/task/deleteTasks";
import { editTask } from "../../commands/task/editTask";
import { postponeTask, saveDates } from "../../commands/task/postponeTasks";
import { reminders } from "../../rows/reminder/reminderTables";
import { answerNotification } from "./answerNotification";

// Each gives the command that undoes it, if there is one.
const ACTS = {
  add: async (tx, _task, draft) => void (await createTask(tx, { title: "Task", ...draft })),
  edit: (tx, { id }, draft) => editTask(tx, id, draft),
  async complete(tx, { id }) {
    await completeTask(tx, id);
    return (later) => undoTick(later, { taskId: id });
  },
  async postpone(tx, { id, status, due: before }, { due }) {
    if (status !== "open" || !isLater(due, before, tx.now)) return;
    const moves = await postponeTask(tx, id, due);
    return (later) => saveDates(later, moves);
  },
  async remove(tx, task) {
    await deleteTasks(tx, [task]);
    return (later) => restoreTask(later, task.id);
  },
};

const anyStep = fc.record({
  act: fc.constantFrom("add", "add", "undo", "pressDone", ...Object.keys(ACTS)),
  pick: fc.nat(),
  dueInMinutes: fc.integer({ min: -600, max: 6000 }),
  offsets: fc.subarray([0, 15, 60, 1440]),
  nagEveryMinutes: fc.constantFrom(null, null, null, null, 5, 60),
  repeatDays: fc.constantFrom(null, null, 1, 3, 7),
  mode: fc.constantFrom("fixed", "fixed", "afterCompletion"),
  crash: fc.constantFrom(null, null, null, null, "beforeScheduling", "whileScheduling"),
  waitMinutes: fc.integer({ min: 1, max: 600 }),
});

/** The warnings and main reminders that a task owes, worked out without the planner. */
function owedBy(task, offsets, zone) {
  const dues = [task.due];
  if (task.repeatRule?.mode === "fixed" && !task.successorId) {
    for (let days = task.repeatRule.interval; days < 40; days += task.repeatRule.interval) {
      const date = addDays(task.repeatSlot.date, days);
      if (date > task.due.date) dues.push({ date, time: task.repeatSlot.time });
    }
  }
  const before = (due, offset) =>
    offset === 1440
      ? instantOf({ ...due, date: addDays(due.date, -1) }, zone)
      : instantOf(due, zone) - offset * MINUTE_MS;
  return [...new Set(dues.flatMap((due) => offsets.map((offset) => before(due, offset))))];
}

async function crashWhileScheduling({ ports: { notifier }, runner }) {
  const { schedule } = notifier;
  notifier.schedule = async (...request) => {
    await schedule(...request);
    throw new Error("Killed");
  };
  await runner.reconcile(["alerts"]).catch(() => {});
  notifier.schedule = schedule;
}

// Each spans a clock change, but for Kolkata, which has a leap day instead.
it.each([
  ["Europe/Berlin", "2027-03-18T08:00", 1],
  ["America/New_York", "2027-10-27T08:00", 2],
  ["Pacific/Auckland", "2027-03-24T08:00", 3],
  ["Asia/Kolkata", "2028-02-18T08:00", 4],
  ["Australia/Lord_Howe", "2027-09-22T08:00", 5],
])("weeks of use with crashes in %s miss no reminder and repeat none", async (zone, now, run) => {
  let app = await launchReminding({ zone, now });
  const { clock, notifier } = app.ports;
  const seed = fc.readConfigureGlobal().seed + run;
  let undo = null;
  let mostPending = 0;
  let owedCount = 0;

  for (const step of fc.sample(anyStep, { seed, numRuns: 100, unbiased: true })) {
    const { act, offsets, nagEveryMinutes, repeatDays, mode } = step;
    const candidates = await tasksThatAre(app, "open");
    const task = candidates[step.pick % candidates.length];
    const shown = (await notifier.delivered()).at(-1);
    const draft = {
      due: momentAt(clock.now() + step.dueInMinutes * MINUTE_MS, zone),
      reminders: { offsets, nagEveryMinutes },
      repeatRule: repeatDays && { mode, interval: repeatDays, unit: "day" },
    };
    if (act === "undo") undo = undo && void (await app.write(undo));
    else if (act !== "pressDone")
      undo = await app.write((tx) => ACTS[task ? act : "add"](tx, task, draft));
    else if (shown) await answerNotification(app, notifier.respond(shown, "done"));

    if (step.crash === "whileScheduling") await crashWhileScheduling(app);
    if (step.crash) app = await relaunch(app);
    await app.runner.reconcile(["alerts"]);
    mostPending = Math.max(mostPending, (await notifier.pending()).length);

    // The app is closed while time passes.
    app.runner.stop();
    const from = clock.now();
    clock.advance(step.waitMinutes * MINUTE_MS);
    const fired = notifier.fired.splice(0).filter(({ body }) => body.target);
    const keys = (list) => list.map(({ body, at }) => `${body.target.taskId} ${at}`).sort();
    const open = await tasksThatAre(app, "open");
    const rows = await app.read((db) => db.select().from(reminders));
    const owed = open.flatMap((each) =>
      owedBy(
        each,
        rows.filter((row) => row.taskId === each.id).map((row) => row.offsetMinutes),
        zone,
      )
        .filter((at) => at > from && at <= clock.now())
        .map((at) => `${each.id} ${at}`),
    );

    owedCount += owed.length;
    expect(keys(fired.filter(({ body }) => body.text.startsWith("Due")))).toEqual(owed.sort());
    expect(new Set(keys(fired)).size).toBe(fired.length);
    for (const { taskId, occurrence } of fired.map(({ body }) => body.target))
      expect(open.some(({ id, due }) => id === taskId && due.date <= occurrence)).toBe(true);
  }
  expect(owedCount).toBeGreaterThan(20);
  expect(mostPending).toBe(64);
});
