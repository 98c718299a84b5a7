import { expect } from "vitest";

import { respond } from "../native/notifications/responses";
import { contract, heardFrom } from "./contract";

const MINUTE = 60_000;
const body = {
  title: "Pay rent",
  text: "Due at 10:00",
  target: { taskId: "6f1c2a54-0b1e-4c57-9a0d-3f6a1f0c9e11", occurrence: "2027-01-07" },
  needsProof: false,
};

async function prepare(notifier, phone) {
  phone.permissions.set("notifications", "granted");
  await notifier.setLabels({ channel: "Reminders", done: "Done", snooze: "Snooze" });
  return phone.clock.now();
}

contract(
  "one is pending until its time, then delivered until it is dismissed",
  async ({ notifier }, phone) => {
    const at = (await prepare(notifier, phone)) + MINUTE;
    const lists = async () => [await notifier.pending(), await notifier.delivered()];
    expect(await notifier.schedule("a", at, body)).toBe("scheduled");
    expect(await lists()).toEqual([[{ id: "a", at, body }], []]);
    await phone.wait(2 * MINUTE);
    await notifier.setBadge(0);
    expect(await lists()).toEqual([[], [{ id: "a", at, body }]]);
    await notifier.dismiss("a");
    expect(await lists()).toEqual([[], []]);
  },
);

contract("a cancelled or replaced one never fires", async ({ notifier }, phone) => {
  const now = await prepare(notifier, phone);
  for (const id of ["cancelled", "later", "at once"])
    await notifier.schedule(id, now + MINUTE, body);
  await notifier.cancel("cancelled");
  await notifier.schedule("later", now + 2 * MINUTE, body);
  await notifier.schedule("at once", now, body);
  await phone.wait(3 * MINUTE);
  expect(phone.notifier.fired.map(({ id, at }) => [id, at - now])).toEqual([
    ["at once", 0],
    ["later", 2 * MINUTE],
  ]);
});

contract("one whose time has passed is shown at once", async ({ notifier }, phone) => {
  await notifier.schedule("late", (await prepare(notifier, phone)) - MINUTE, body);
  expect(await notifier.delivered()).toMatchObject([{ id: "late" }]);
});

contract("without the permission nothing is scheduled", async ({ notifier }, phone) => {
  const now = await prepare(notifier, phone);
  phone.permissions.set("notifications", "denied");
  expect(await notifier.schedule("a", now + MINUTE, body)).toBe("denied");
  expect(await notifier.pending()).toEqual([]);
});

contract(
  "the first listener alone gets the tap that launched the app, and all get later ones",
  async ({ notifier }, phone) => {
    const at = await prepare(notifier, phone);
    async function tap(action, button?) {
      await notifier.schedule("a", at, body);
      if (phone.app) await respond(phone, body.title, button);
      else phone.notifier.respond({ id: "a", at, body }, action);
      await phone.wait(0);
      return { notification: { id: "a", at, body }, action, tappedAt: at };
    }

    const launch = await tap("open");
    const [first, second] = [heardFrom(notifier.onResponse), heardFrom(notifier.onResponse)];
    const later = await tap("done", "Done");
    expect([first, second]).toMatchObject([[launch, later], [later]]);
  },
);

contract(
  "the badge shows the count",
  async ({ notifier }, phone) => {
    await notifier.setBadge(3);
    expect(phone.notifier.badge()).toBe(3);
  },
  ["ios"],
);

contract(
  "it is punctual only while exact alarms are allowed",
  async ({ notifier }, phone) => {
    expect(notifier.isPunctual()).toBe(true);
    phone.notifier.setPunctual(false);
    expect(notifier.isPunctual()).toBe(false);
  },
  ["android"],
);

contract(
  "only one with a zone keeps its time on the clock",
  async ({ notifier }, phone) => {
    const at = (await prepare(notifier, phone)) + 10 * MINUTE;
    await notifier.schedule("by the clock", at, { ...body, zone: phone.clock.timeZone() });
    await notifier.schedule("snooze", at, body);
    phone.clock.setZone("Europe/London");
    await phone.wait(69 * MINUTE);
    expect(await notifier.delivered()).toMatchObject([{ id: "snooze" }]);
    await phone.wait(MINUTE);
    expect(await notifier.pending()).toEqual([]);
  },
  ["ios"],
);

contract("one for the second run of a repeated hour comes then", async ({ notifier }, phone) => {
  phone.clock.set(Date.parse("2027-10-31T02:00+02:00"));
  const at = (await prepare(notifier, phone)) + 90 * MINUTE;
  await notifier.schedule("a", at, { ...body, zone: "Europe/Berlin" });
  await phone.wait(89 * MINUTE);
  expect(await notifier.delivered()).toEqual([]);
  await phone.wait(MINUTE);
  expect(await notifier.delivered()).toHaveLength(1);
});
