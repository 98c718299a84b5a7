import { DAY_MS } from "@packages/domain/time/wallTime";
import { describe, expect, test } from "vitest";

import { exportBytes, importBytes, stageBytes } from "../../../../test/backup/backupDriver";
import { launchSharingApp } from "../../../../test/share/launchSharingApp";
import { launchTestApp } from "../../../../test/testApp";
import { resumeSharing, stopSharing } from "../../commands/share/shareCommands";
import { completeTask, reopenTask } from "../../commands/task/completeTask";
import { readListsLosingLinks } from "../../queries/share/shareQueries";
import { readShares } from "../../rows/share/shareRows";

const shareCat = () =>
  launchSharingApp(
    [
      {
        title: "Feed the cat",
        due: { date: "2027-01-04", time: null },
        repeatRule: { mode: "fixed", interval: 1, unit: "day" },
      },
    ],
    { now: "2027-01-04T09:00" },
  );
const doneOn = (day) => [`2027-01-${day}`, `2027-01-${day}T09:00`];

async function run(app, command, id) {
  await app.write((tx) => command(tx, id));
  await app.runner.settle();
}

async function tickDaily(app, days) {
  for (let day = 0; day < days; day++) {
    expect(await app.tickAllOpen()).toBe(1);
    app.ports.clock.advance(DAY_MS);
    await app.comeBack();
  }
}

async function restoredAfter(days) {
  const app = await shareCat();
  const backup = await exportBytes(app);
  await tickDaily(app, days);
  await importBytes(app, backup);
  await app.runner.settle();
  expect(await app.timeline()).toEqual([["2027-01-04", null]]);
  return app;
}

describe.each([resumeSharing, stopSharing])("after a restore, %o", (command) => {
  test("brings the ticks of three days", async () => {
    const app = await restoredAfter(3);
    await run(app, command, app.listId);
    expect(await app.timeline()).toEqual([...["04", "05", "06"].map(doneOn), ["2027-01-07", null]]);
    expect((await app.link())?.status).toBe(command === stopSharing ? undefined : "upToDate");
  });

  test("brings what the server still has of twelve days, and the repeat goes on from there", async () => {
    const app = await restoredAfter(12);
    await run(app, command, app.listId);
    expect(await app.timeline()).toEqual([
      ["2027-01-04", expect.any(String)],
      ...["08", "09", "10", "11", "12", "13", "14", "15"].map(doneOn),
      ["2027-01-16", null],
    ]);
  });
});

test("a repeat that the owner completed again before resuming is not doubled", async () => {
  const app = await restoredAfter(3);
  await run(app, completeTask, app.ids[0]);
  await run(app, resumeSharing, app.listId);
  await tickDaily(app, 1);
  expect((await app.timeline()).slice(1)).toEqual([
    ...["05", "06", "07"].map(doneOn),
    ["2027-01-08", null],
  ]);
});

test("a tick on a successor that the owner's reopening took back still arrives", async () => {
  const app = await shareCat();
  await tickDaily(app, 1);
  app.ports.network.setOnline(false);
  await app.tickAllOpen();
  await run(app, reopenTask, app.ids[0]);
  app.ports.network.setOnline(true);
  await app.runner.settle();
  expect(await app.timeline()).toEqual([["2027-01-04", null], doneOn("05"), ["2027-01-06", null]]);
});

describe("importing a backup that lacks a link", () => {
  /** The lists that the question names, and whether the link then still works. */
  async function importWithoutLink(phone, { server, shareId }) {
    const backup = await exportBytes(await launchTestApp());
    const { shareIds } = await stageBytes(phone, backup);
    const named = await phone.read((db) => readListsLosingLinks(db, shareIds));
    await importBytes(phone, backup);
    phone.ports.network.setOnline(true);
    await phone.runner.settle();
    expect(await phone.read(readShares)).toEqual([]);
    return { named: named.map(({ name }) => name), works: !(await server.view(shareId)).error };
  }

  async function secondPhoneOf(app) {
    const second = await launchTestApp();
    second.ports.network.routeTo(app.server.answer);
    await importBytes(second, await exportBytes(app));
    return second;
  }

  test("names and ends it if this phone serves it, or did until an earlier restore", async () => {
    for (const app of [await shareCat(), await restoredAfter(1)]) {
      const { shareIds } = await stageBytes(app, await exportBytes(app));
      expect(await app.read((db) => readListsLosingLinks(db, shareIds))).toEqual([]);
      expect(await importWithoutLink(app, app)).toEqual({ named: ["Picnic"], works: false });
    }
  });

  test("leaves it alone on a phone that never served it", async () => {
    const app = await shareCat();
    expect(await importWithoutLink(await secondPhoneOf(app), app)).toEqual({
      named: [],
      works: true,
    });
  });

  test.each([true, false])(
    "leaves it to a phone that took it over (noticed: %s)",
    async (isOnline) => {
      const app = await shareCat();
      app.ports.network.setOnline(isOnline);
      await run(await secondPhoneOf(app), resumeSharing, app.listId);
      await app.comeBack();
      expect(await importWithoutLink(app, app)).toEqual({
        named: isOnline ? [] : ["Picnic"],
        works: true,
      });
    },
  );
});
