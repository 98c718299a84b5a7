import { allDay } from "@packages/domain/due/due";
import { addDays } from "@packages/domain/time/wallTime";
import { expect, it, vi } from "vitest";

import { HOME, OFFICE } from "../../../../test/fakeGeofences";
import { fillableDatabase } from "../../../../test/fullDisk";
import { kill, launchTestApp, relaunch } from "../../../../test/testApp";
import { refundPro, unlockPro } from "../../../../test/unlockPro";
import { removePlace, setPlace } from "../../commands/place/placeCommands";
import { completeTask, reopenTask } from "../../commands/task/completeTask";
import { createTask } from "../../commands/task/createTasks";
import { skipOccurrence } from "../../commands/task/moveInSeries";
import { openCore } from "../../openCore";
import { readPlace, readPlacesState, readRecentPlaces } from "../../queries/place/placeQueries";
import { hearGeofence } from "./hearGeofence";

const MINUTE = 60_000;
const ARRIVING_HOME = { ...HOME, radiusM: 200, on: "arrive", label: "Home" };
const LEAVING_OFFICE = { ...OFFICE, radiusM: 200, on: "leave", label: "Office" };

const listen = (core) => core.ports.geofences.defineTask((report) => hearGeofence(core, report));
const fired = (app) => app.ports.notifier.fired.map(({ body }) => body.title);

async function launchAt(position, now?) {
  const app = await launchTestApp({ now });
  app.ports.permissions.set("location", "granted");
  app.ports.permissions.set("notifications", "granted");
  await unlockPro(app);
  await app.ports.geofences.moveTo(position);
  await listen(app);
  return app;
}

async function createAt(tx, place, draft) {
  const id = await createTask(tx, draft);
  await setPlace(tx, id, place);
  return id;
}

async function addTask(app, title, place, more = {}) {
  const id = await app.write((tx) => createAt(tx, place, { title, ...more }));
  await app.runner.settle();
  return id;
}

it("fires nothing on registering or on a cold start", async () => {
  let app = await launchAt(HOME, "2027-09-21T09:00");
  await addTask(app, "Unpack bag", ARRIVING_HOME);
  await addTask(app, "Take charger", LEAVING_OFFICE);
  for (let start = 0; start < 3; start++) {
    app = await relaunch(app);
    await listen(app);
    await app.runner.settle();
  }
  expect(fired(app)).toEqual([]);
  expect(app.ports.geofences.watched()).toHaveLength(2);

  await app.ports.geofences.moveTo(OFFICE);
  expect(fired(app)).toEqual([]);
  await app.ports.geofences.moveTo(HOME);
  expect(fired(app).sort()).toEqual(["Take charger", "Unpack bag"]);
});

it("fires on a full disk", async () => {
  const app = await launchAt(OFFICE);
  await addTask(app, "Unpack bag", ARRIVING_HOME);
  await kill(app);
  const core = await openCore({
    ...app.ports,
    database: fillableDatabase(app.ports.database, () => true),
  });
  await listen(core);
  await app.ports.geofences.moveTo(HOME);
  expect(fired(app)).toEqual(["Unpack bag"]);
});

it("fires once on arriving with the app closed, however often the system repeats itself", async () => {
  const app = await launchAt(OFFICE, "2027-09-22T17:00");
  const { clock, geofences, notifier } = app.ports;
  await addTask(app, "Defrost freezer", ARRIVING_HOME);
  await kill(app);
  await listen(await openCore(app.ports));

  clock.advance(60 * MINUTE);
  await Promise.all([geofences.moveTo(HOME), geofences.repeatReports()]);
  for (const minutes of [20, 45]) {
    clock.advance(minutes * MINUTE);
    await geofences.repeatReports();
  }
  expect(notifier.fired).toMatchObject([
    {
      at: Date.parse("2027-09-22T18:00+02:00"),
      body: { title: "Defrost freezer", text: "You have arrived: Home" },
    },
  ]);
});

it("fires on the first arrival when the system made no report on registering", async () => {
  const app = await launchAt(OFFICE);
  const hear = vi.fn((report) => hearGeofence(app, report)).mockResolvedValueOnce();
  await app.ports.geofences.defineTask(hear);
  await addTask(app, "Unpack bag", ARRIVING_HOME);
  await app.ports.geofences.moveTo(HOME);
  expect(fired(app)).toEqual(["Unpack bag"]);
});

it("finds out its side of a silent geofence from the background when it is next opened", async () => {
  const app = await launchAt(OFFICE);
  await app.ports.geofences.defineTask(
    async (report) => report.isInside && hearGeofence(app, report),
  );
  app.ports.lifecycle.setForeground(false);
  await addTask(app, "Unpack bag", ARRIVING_HOME);
  await app.runner.reconcile();
  app.ports.lifecycle.setForeground(true);
  await app.runner.settle();
  await app.ports.geofences.moveTo(HOME);
  expect(fired(app)).toEqual(["Unpack bag"]);
});

it("fires nothing when a place is moved to where the phone is, or its task is reopened there", async () => {
  const app = await launchAt(OFFICE);
  const moved = await addTask(app, "Moved", ARRIVING_HOME);
  const reopened = await addTask(app, "Reopened", ARRIVING_HOME);
  await app.write((tx) => setPlace(tx, moved, { ...ARRIVING_HOME, ...OFFICE }));
  await app.write((tx) => completeTask(tx, reopened));
  await app.runner.settle();
  await app.ports.geofences.moveTo(HOME);
  await app.write((tx) => reopenTask(tx, reopened));
  await app.runner.settle();
  expect(app.ports.geofences.watched()).toHaveLength(2);
  expect(fired(app)).toEqual([]);
});

it("saves a place without the permission, and watches it once that is granted", async () => {
  const app = await launchAt(OFFICE);
  const { permissions, lifecycle, geofences } = app.ports;
  permissions.set("location", "denied");
  await addTask(app, "Unpack bag", ARRIVING_HOME);
  expect(geofences.watched()).toEqual([]);

  permissions.set("location", "granted");
  lifecycle.setForeground(true);
  await app.runner.settle();
  await geofences.moveTo(HOME);
  expect(fired(app)).toEqual(["Unpack bag"]);
});

it("says when location is switched off, and registers again once it is on", async () => {
  const app = await launchAt(OFFICE);
  const id = await addTask(app, "Unpack bag", ARRIVING_HOME);
  for (const isOn of [false, true]) {
    app.ports.geofences.switchLocation(isOn);
    await app.runner.settle();
    expect(await app.read((db) => readPlace(db, id))).toMatchObject({ isRefused: !isOn });
  }
  expect(app.ports.geofences.watched()).toHaveLength(1);
});

it("watches the 20 due soonest, and lets the next in when one is done", async () => {
  const app = await launchAt(OFFICE);
  const ids = [await addTask(app, "Undated", ARRIVING_HOME)];
  for (let day = 21; day > 0; day--) {
    const due = allDay(addDays("2027-02-01", day));
    ids.push(await app.write((tx) => createAt(tx, ARRIVING_HOME, { title: `Day ${day}`, due })));
  }
  const waiting = async () => {
    const all = await app.read((db) => Promise.all(ids.map((id) => readPlace(db, id))));
    return all.filter((place) => place.isWaiting).map((place) => place.taskId);
  };
  expect(await waiting()).toEqual(ids.slice(0, 2));
  expect(await app.read(readPlacesState)).toMatchObject({
    count: 22,
    firstWaiting: { title: "Day 21" },
  });

  await app.write((tx) => completeTask(tx, ids.pop()));
  await app.runner.settle();
  expect(await waiting()).toEqual([ids[0]]);
  await app.ports.geofences.moveTo(HOME);
  expect(fired(app)).toHaveLength(20);
  expect(fired(app)).toContain("Day 21");
});

it.each([
  ["ticked", completeTask, "2027-01-10"],
  ["skipped", skipOccurrence, "2027-01-11"],
])(
  "the place of a repeat that is %s rests until the due day, also with the app closed",
  async (_, moveOn, day) => {
    const app = await launchAt(HOME);
    const id = await addTask(app, "Water the plants", ARRIVING_HOME, {
      due: allDay("2027-01-08"),
      repeatRule: { mode: "afterCompletion", interval: 3, unit: "day" },
    });
    await app.write((tx) => moveOn(tx, id));
    await app.runner.settle();
    for (const position of [OFFICE, HOME, OFFICE]) await app.ports.geofences.moveTo(position);
    app.runner.stop();
    app.ports.clock.set(Date.parse(`${day}T08:00+01:00`));
    expect(fired(app)).toEqual([]);
    await app.ports.geofences.moveTo(HOME);
    expect(fired(app)).toEqual(["Water the plants"]);
  },
);

it("the place of an evening's dose rests until its time once the morning's is ticked", async () => {
  const app = await launchAt(HOME);
  const id = await addTask(app, "Tablets", ARRIVING_HOME, {
    due: { date: "2027-01-07", time: "08:00" },
    repeatRule: { mode: "fixed", interval: 1, unit: "day", times: ["08:00", "20:00"] },
  });
  await app.write((tx) => completeTask(tx, id));
  await app.runner.settle();
  for (const position of [OFFICE, HOME, OFFICE]) await app.ports.geofences.moveTo(position);
  expect(fired(app)).toEqual([]);
  app.ports.clock.set(Date.parse("2027-01-07T20:30+01:00"));
  await app.ports.geofences.moveTo(HOME);
  expect(app.ports.notifier.fired.at(-1).body.text).toContain("Home");
});

it("still fires after a refund, and can be removed", async () => {
  const app = await launchAt(OFFICE);
  const id = await addTask(app, "Unpack bag", ARRIVING_HOME);
  await refundPro(app);
  await app.runner.settle();
  await app.ports.geofences.moveTo(HOME);
  expect(fired(app)).toEqual(["Unpack bag"]);

  await app.write((tx) => removePlace(tx, id));
  await app.runner.settle();
  expect(app.ports.geofences.watched()).toEqual([]);
});

it("offers each recent place once, newest first", async () => {
  const app = await launchAt(OFFICE);
  for (const place of [ARRIVING_HOME, LEAVING_OFFICE, ARRIVING_HOME]) {
    await addTask(app, "Errand", place);
    app.ports.clock.advance(MINUTE);
  }
  expect(await app.read(readRecentPlaces)).toMatchObject([{ label: "Home" }, { label: "Office" }]);
});

it.each([
  [{ radiusM: 99 }, "place.badRadius"],
  [{ radiusM: 1001 }, "place.badRadius"],
  [{ lat: 90.1 }, "place.outOfRange"],
  [{ label: " " }, "place.labelEmpty"],
])("refuses %j", async (fault, message) => {
  const app = await launchAt(HOME);
  await expect(addTask(app, "Errand", { ...ARRIVING_HOME, ...fault })).rejects.toThrow(message);
});
