import { dueFromText } from "@packages/domain/due/due";
import { MINUTE_MS, addMinutes } from "@packages/domain/time/wallTime";
import { expect, it } from "vitest";

import { addTask, waitUntil } from "../../../../test/reminder/remindingApp";
import { kill, launchTestApp } from "../../../../test/testApp";
import { refundPro, unlockPro } from "../../../../test/unlockPro";
import { createTasks } from "../../commands/task/createTasks";
import { setLive } from "../../commands/widget/setLive";
import { languageSetting } from "../../rows/settings/displaySettings";
import { writeSetting } from "../../rows/settings/setting";
import { currentMoment } from "../../store/store";

const lines = (app, device?) =>
  app.ports.widgets
    .face(device)
    .rows.map(({ title, detail, isLate }) => `${title}: ${detail}${isLate ? " (late)" : ""}`);

async function close(app) {
  await app.runner.settle();
  await kill(app);
}

it("calls tomorrow's task today's after midnight, with the app closed on the day the clocks go back", async () => {
  const app = await launchTestApp({ now: "2027-10-31T23:50" });
  await addTask(app, "Hand in keys", "2027-11-01T10:00");
  await close(app);
  expect(lines(app)).toEqual(["Hand in keys: Tomorrow, 10:00"]);
  expect(app.ports.widgets.face().count.figure).toBe("0");

  app.ports.clock.set(Date.parse("2027-10-31T23:30Z"));
  expect(lines(app)).toEqual(["Hand in keys: Today, 10:00"]);
  expect(app.ports.widgets.face().count.summary).toBe("1 to do");
  await waitUntil(app, "2027-11-01T10:01");
  expect(lines(app)).toEqual(["Hand in keys: Today, 10:00 (late)"]);
});

it("shows for a week what a running app would, and then asks to be opened", async () => {
  const [closed, open] = [await launchTestApp(), await launchTestApp()];
  const drafts = Array.from({ length: 30 }, (_, index) => {
    const { date, time } = addMinutes(currentMoment(open.ports.clock), index * 701 - 900);
    return {
      id: crypto.randomUUID(),
      title: `Task ${index}`,
      due: { date, time: index % 4 ? time : null },
    };
  });
  for (const app of [closed, open]) await app.write((tx) => createTasks(tx, drafts));
  await close(closed);

  for (let step = 0; step < 20; step++) {
    for (const app of [closed, open]) app.ports.clock.advance(521 * MINUTE_MS);
    await open.runner.reconcile(["widgets"]);
    expect(closed.ports.widgets.face()).toEqual(open.ports.widgets.face());
  }
  await waitUntil(closed, "2027-01-15T00:00");
  expect(closed.ports.widgets.face()).toMatchObject({
    rows: [],
    emptyText: "Open Shuttertick to see what’s next.",
  });
});

it("follows the wall clock to another time zone with the app closed", async () => {
  const app = await launchTestApp({ now: "2027-01-07T20:00" });
  await addTask(app, "Call home", "2027-01-08T09:00");
  await close(app);
  app.ports.clock.setZone("Asia/Tokyo");
  expect(lines(app)).toEqual(["Call home: Today, 09:00"]);
  app.ports.clock.setZone("America/New_York");
  expect(lines(app)).toEqual(["Call home: Tomorrow, 09:00"]);
});

it("drops a calendar event when it ends, and never calls it late", async () => {
  const app = await launchTestApp();
  const due = dueFromText("2027-01-07T10:00");
  await app.write((tx) => createTasks(tx, [{ title: "Stand-up", due, eventMinutes: 30 }], "sync"));
  await close(app);
  await waitUntil(app, "2027-01-07T10:29");
  expect(lines(app)).toEqual(["Stand-up: Today, 10:00"]);
  await waitUntil(app, "2027-01-07T10:30");
  expect(lines(app)).toEqual([]);
});

it("is worded in the app's language", async () => {
  const app = await launchTestApp();
  await addTask(app, "Miete", "2027-01-06");
  await app.write((tx) => writeSetting(tx, languageSetting, "de"));
  await app.runner.settle();
  expect(app.ports.widgets.face()).toMatchObject({
    labels: { heading: "Heute" },
    count: { summary: "1 offen" },
    rows: [{ detail: "Gestern", tickLabel: "Miete erledigen" }],
  });
});

it("keeps three rows of the longest titles within a Live Activity's 4 KB", async () => {
  const app = await launchTestApp();
  const draft = { title: "語".repeat(200), due: dueFromText("2027-01-07"), requireProof: true };
  await app.write((tx) => createTasks(tx, [draft, draft, draft]));
  await app.runner.settle();
  expect(lines(app)).toHaveLength(3);
  expect(Buffer.byteLength(JSON.stringify(app.ports.widgets.face()))).toBeLessThan(3600);
});

it("gives the live view and the watch only to Pro, and ends them on a refund", async () => {
  const app = await launchTestApp();
  const shown = async () => {
    await app.runner.settle();
    return [app.ports.widgets.state().phone.isLive, lines(app, "watch").length, lines(app).length];
  };
  await addTask(app, "Pay rent", "2027-01-07");
  await expect(app.write((tx) => setLive(tx, true))).rejects.toThrow("pro.needed");
  expect(await shown()).toEqual([false, 0, 1]);
  await unlockPro(app);
  await app.write((tx) => setLive(tx, true));
  expect(await shown()).toEqual([true, 1, 1]);
  await refundPro(app);
  expect(await shown()).toEqual([false, 0, 1]);
});

it("doesn't say that all is done before anything was", async () => {
  const app = await launchTestApp();
  await close(app);
  expect(app.ports.widgets.face().count.summary).toBe("Nothing due");
});
