import { expect, it, vi } from "vitest";

import {
  addTask,
  launchReminding,
  pendingTimes,
  tasksThatAre,
  waitUntil,
} from "../../../../test/reminder/remindingApp";
import { kill, launchOn, relaunch } from "../../../../test/testApp";
import { unlockPro } from "../../../../test/unlockPro";
import { reopenTask } from "../../commands/task/completeTask";
import { editTask } from "../../commands/task/editTask";

const DAILY = { repeatRule: { mode: "fixed", interval: 1, unit: "day" } };

async function withTask(more = {}) {
  const app = await launchReminding();
  const id = await addTask(app, "Tablets", "2027-01-07T10:00", more);
  await app.runner.settle();
  const { widgets } = app.ports;
  return { app, id, widgets, row: widgets.face().rows[0] };
}

it("shows a tick at once, silences only its occurrence, and later applies it at the time of the tap", async () => {
  const { app, widgets, row } = await withTask(DAILY);
  await kill(app);
  const tappedAt = app.ports.clock.now();
  await widgets.tick(row);
  expect(widgets.face()).toMatchObject({ rows: [], count: { summary: "All done" } });
  expect((await pendingTimes(app))[0]).toBe("2027-01-08T10:00");

  await waitUntil(app, "2027-01-08T08:00");
  const reopened = await launchOn(app.ports);
  await reopened.runner.settle();
  expect(await tasksThatAre(reopened, "done")).toMatchObject([{ completedAt: tappedAt }]);
  expect(widgets.face().rows).toMatchObject([{ detail: "Today, 10:00" }]);
  expect(await widgets.inbox()).toEqual({});
});

it("brings each later dose at its time while ticks wait for the app, and then applies them all", async () => {
  const repeatRule = { ...DAILY.repeatRule, times: ["10:00", "20:00"], count: 3 };
  const { app, widgets, row } = await withTask({ repeatRule });
  const shown = () => [
    widgets.face().count.summary,
    ...widgets.face().rows.map((each) => each.detail),
  ];
  await kill(app);
  await widgets.tick(row);
  await waitUntil(app, "2027-01-07T19:59");
  expect(shown()).toEqual(["All done"]);
  for (const [now, detail] of [
    ["2027-01-07T20:00", "Today, 20:00"],
    ["2027-01-08T00:00", "Today, 10:00"],
  ]) {
    await waitUntil(app, now);
    expect(shown()).toEqual(["1 to do", detail]);
    await widgets.tick(widgets.face().rows[0]);
  }
  expect([shown(), await pendingTimes(app)]).toEqual([["All done"], []]);

  const reopened = await launchOn(app.ports);
  await reopened.runner.settle();
  expect(await tasksThatAre(reopened, "done")).toHaveLength(3);
});

it("shows a repeat that is behind once, and keeps an hourly one within 48 entries", async () => {
  const times = Array.from({ length: 14 }, (_, index) => `${10 + index}:00`);
  const { app, widgets } = await withTask({ repeatRule: { ...DAILY.repeatRule, times } });
  await kill(app);
  await waitUntil(app, "2027-01-07T12:30");
  expect(widgets.face()).toMatchObject({
    rows: [{ detail: "Today, 10:00" }],
    count: { figure: "1" },
  });
  expect(widgets.state().phone.entries).toHaveLength(48);
});

it("counts a double tap, and the same tick from the watch, once", async () => {
  const { app, widgets, row } = await withTask(DAILY);
  await widgets.tick(row);
  await widgets.tick(row);
  await app.runner.settle();
  await widgets.tick(row, "watch");
  await app.runner.settle();
  expect(await tasksThatAre(app, "done")).toHaveLength(1);
  expect(await tasksThatAre(app, "open")).toMatchObject([{ due: { date: "2027-01-08" } }]);
});

it("dates no tick in the future, when the watch's clock is ahead", async () => {
  const { app, id, widgets } = await withTask();
  const now = app.ports.clock.now();
  const tick = { kind: "tick", source: "watch", taskId: id, occurrence: "2027-01-07" };
  widgets.deliver({ early: JSON.stringify({ ...tick, at: now + 3_600_000 }) });
  await app.runner.settle();
  expect(await tasksThatAre(app, "done")).toMatchObject([{ completedAt: now }]);
});

it("applies nothing again after a crash between the commit and the clearing of the inbox", async () => {
  const { app, id, widgets, row } = await withTask();
  await unlockPro(app);
  await app.runner.settle();
  await widgets.tick(row);
  widgets.dictate("Buy stamps");
  vi.spyOn(widgets, "publish").mockRejectedValueOnce(new Error("crash"));
  await expect(app.runner.reconcile(["widgets"])).rejects.toThrow("crash");

  const next = await relaunch(app);
  await next.write((tx) => reopenTask(tx, id));
  await next.runner.settle();
  expect(await tasksThatAre(next, "open")).toMatchObject([{ title: "Buy stamps" }, { id }]);
  expect(widgets.face().rows).toHaveLength(1);
});

it("keeps a tick that arrives while a snapshot is on its way", async () => {
  const { app, widgets, row } = await withTask();
  const { publish } = widgets;
  vi.spyOn(widgets, "publish").mockImplementationOnce(async (snapshots) => {
    await widgets.tick(row);
    await publish(snapshots);
  });
  await app.runner.reconcile(["widgets"]);
  expect(widgets.face().rows).toEqual([]);
  await app.runner.settle();
  expect(await tasksThatAre(app, "done")).toHaveLength(1);
});

it("clears broken files and ticks for tasks that are gone, and still applies the rest", async () => {
  const { app, widgets, row } = await withTask();
  const gone = { kind: "tick", at: 1, source: "widget", occurrence: "2027-01-07" };
  for (let index = 0; index < 60; index++)
    widgets.deliver({ [index]: JSON.stringify({ ...gone, taskId: crypto.randomUUID() }) });
  widgets.deliver({ cut: '{"kind":"ti', silence: '{"kind":"add","at":1,"text":" "}' });
  await widgets.tick(row);
  await app.runner.settle();
  expect(await tasksThatAre(app, "open")).toEqual([]);
  expect(await widgets.inbox()).toEqual({});
});

it("leaves a task that has come to ask for proof open for a widget, but not for the watch", async () => {
  const { app, id, widgets, row } = await withTask();
  await app.write((tx) => editTask(tx, id, { requireProof: true }));
  await widgets.tick(row);
  await app.runner.settle();
  expect(app.ports.notifier.fired.at(-1).body).toMatchObject({ needsProof: true });
  expect(widgets.face().rows[0].proofLink).toBe(
    `shuttertick://proof/${id}?occurrence=2027-01-07T10:00`,
  );

  await widgets.tick(row, "watch");
  await app.runner.settle();
  expect(await tasksThatAre(app, "done")).toHaveLength(1);
});

it("adds a dictated task with Pro, dated from when it was said, and loses none of a long one", async () => {
  const app = await launchReminding();
  const { widgets } = app.ports;
  await app.runner.settle();
  expect(widgets.dictate("Too early")).toBe("This needs Shuttertick Pro.");
  await unlockPro(app);
  await app.runner.settle();
  await kill(app);
  const speech = "Ask about the roof and the gutter ".repeat(9).trim();
  widgets.dictate(speech);
  widgets.dictate("Dentist tomorrow at 3 pm");

  await waitUntil(app, "2027-01-10T08:00");
  const reopened = await launchOn(app.ports);
  await reopened.runner.settle();
  expect(await tasksThatAre(reopened, "open")).toMatchObject([
    { notes: speech },
    { title: "Dentist", due: { date: "2027-01-08", time: "15:00" } },
  ]);
});
