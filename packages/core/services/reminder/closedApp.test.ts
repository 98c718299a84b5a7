import { DAY_MS } from "@packages/domain/time/wallTime";
import { expect, it } from "vitest";

import {
  addTask,
  launchReminding,
  waitUntil,
  wallTimes,
} from "../../../../test/reminder/remindingApp";
import { kill, launchOn } from "../../../../test/testApp";

const every = (unit) => ({ repeatRule: { mode: "fixed", interval: 1, unit } });
const timesOf = (app, title) =>
  wallTimes(
    app,
    app.ports.notifier.fired.filter(({ body }) => body.title === title),
  );

async function close(app) {
  await app.runner.settle();
  await kill(app);
}

async function leaveHouseholdFor60Days(nagEveryMinutes) {
  const app = await launchReminding();
  await addTask(app, "Pills", "2027-01-08T08:00", every("day"));
  await addTask(app, "Drops", "2027-01-07T20:00", every("day"));
  await addTask(app, "Bins", "2027-01-12T19:00", every("week"));
  await addTask(app, "Rent", "2027-02-01", every("month"));
  await addTask(app, "Call", "2027-01-07T18:00", { reminders: { offsets: [0], nagEveryMinutes } });
  await close(app);
  await waitUntil(app, "2027-03-08T09:30");
  return app;
}

it("reminds of two daily medicines for four weeks, and then asks to be opened", async () => {
  const app = await leaveHouseholdFor60Days(null);
  const counts = ["Pills", "Drops", "Bins", "Rent"].map((title) => timesOf(app, title).length);
  expect(counts).toEqual([28, 29, 4, 1]);
  expect(timesOf(app, "More reminders are waiting")).toEqual(["2027-02-05T08:00"]);
});

it("says when nags run out, and again when the doses do", async () => {
  const app = await leaveHouseholdFor60Days(10);
  expect(timesOf(app, "“Repeat until done” is running out")).toEqual(["2027-01-07T20:10"]);
  expect(timesOf(app, "Drops").at(-1)).toBe("2027-01-26T20:00");
  expect(timesOf(app, "More reminders are waiting")).toEqual(["2027-01-27T08:00"]);
});

it("reminds on the right days again after the clock was a year ahead", async () => {
  const first = await launchReminding();
  const { clock, notifier } = first.ports;
  await addTask(first, "Pills", "2027-01-08T08:00", every("day"));
  await addTask(first, "Rent", "2027-01-09");
  await close(first);
  const rightTime = clock.now();
  clock.set(rightTime + 365 * DAY_MS);
  clock.set(rightTime);
  expect(notifier.fired.splice(0)).toHaveLength(64);

  const app = await launchOn(first.ports);
  await close(app);
  expect(await notifier.delivered()).toEqual([]);
  await waitUntil(app, "2027-01-09T12:00");
  expect(wallTimes(app, notifier.fired)).toEqual([
    "2027-01-08T08:00",
    "2027-01-09T08:00",
    "2027-01-09T09:00",
  ]);
});
