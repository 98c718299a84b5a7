import { dueToText } from "@packages/domain/due/due";
import { RETRACTIONS_MAX } from "@packages/domain/share/sharedList";
import { DAY_MS, addDays } from "@packages/domain/time/wallTime";
import fc from "fast-check";
import { expect, test } from "vitest";

import { hotelPortal } from "../../../../test/fakeNetwork";
import { launchSharingApp } from "../../../../test/share/launchSharingApp";
import { reopenTask } from "../../commands/task/completeTask";
import { currentMoment } from "../../store/store";

const HOUR_MS = DAY_MS / 24;

const scenario = fc.record({
  mode: fc.constantFrom("fixed", "afterCompletion"),
  interval: fc.constantFrom(1, 3, 7),
  steps: fc.array(
    fc.record({
      hoursLater: fc.constantFrom(1, 5, 13, 24, 50, 200),
      isTicked: fc.boolean(),
      phone: fc.constantFrom("online", "online", "online", "offline", "putLost", "replyLost"),
    }),
    { minLength: 25, maxLength: 25 },
  ),
});

/** An app that talks to the server only when the simulation says so. */
async function launch(drafts) {
  const app = await launchSharingApp(drafts, { now: "2027-03-01T09:00" });
  app.runner.stop();
  return app;
}

async function simulate({ mode, interval, steps }) {
  const repeatRule = { mode, interval, unit: "day" };
  const app = await launch([
    { title: "Chore", due: { date: "2027-03-01", time: null }, repeatRule },
  ]);
  // What happened, kept without the app's or the server's help.
  const done = [];
  let due = "2027-03-01";

  for (const { hoursLater, isTicked, phone } of steps) {
    app.ports.clock.advance(hoursLater * HOUR_MS);
    const now = currentMoment(app.ports.clock);
    if (isTicked && (await app.tickAllOpen()) > 0) {
      expect(due <= now.date, "the page offers nothing before its day").toBe(true);
      done.push([due, dueToText(now)]);
      if (mode === "afterCompletion") due = now.date;
      while (due <= now.date) due = addDays(due, interval);
    }

    app.answerWith(async (request) => {
      const fate = phone === "offline" || request.method === "PUT" ? phone : "online";
      if (fate === "replyLost") await app.server.answer(request);
      return fate === "online" ? app.server.answer(request) : hotelPortal(request);
    });
    await app.reconcilers.share.run();
    if (phone === "offline") expect((await app.link()).status).not.toBe("upToDate");
    if (phone !== "online") continue;

    expect(await app.timeline()).toEqual([...done, [due, null]]);
    const { items } = await app.server.view(app.shareId);
    expect(items.filter((item) => !item.done)).toHaveLength(due <= now.date ? 1 : 0);
  }
  await app.store.close();
}

test("however seldom the phone gets through, each tick on a repeat counts once, at its own time", () =>
  fc.assert(fc.asyncProperty(fc.noBias(scenario), simulate), {
    numRuns: Number(process.env.SIMULATION_RUNS ?? 15),
    endOnFailure: true,
  }));

test("five people tick the same staples every week for three years, and the stored list stays small", async () => {
  const app = await launch(Array.from({ length: 3 }, (_, n) => ({ title: `Staple ${n}` })));
  for (let week = 0; week < 156; week++) {
    const ticks = Array(5)
      .fill(app.ids)
      .flat()
      .map((id) => app.server.tick(app.shareId, id));
    expect(await Promise.all(ticks)).toEqual(Array(15).fill(200));
    await app.reconcilers.share.run();
    app.ports.clock.advance(7 * DAY_MS);
    await app.write(async (tx) => {
      for (const id of app.ids) expect(await reopenTask(tx, id)).toBe(true);
    });
    await app.reconcilers.share.run();
  }
  expect((await app.server.repository.find(app.shareId)).list.ticks).toHaveLength(RETRACTIONS_MAX);
});
