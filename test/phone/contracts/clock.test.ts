import { expect } from "vitest";

import { contract, heardFrom } from "./contract";

contract(
  "timers fire in order when their time has passed, unless cancelled",
  async ({ clock }, phone) => {
    const fired = [];
    const start = clock.now();
    for (const delay of [300, 100, 900]) clock.after(delay, () => fired.push(clock.now() - start));
    clock.after(200, () => fired.push("cancelled"))();
    await phone.wait(500);
    expect(fired).toEqual([100, 300]);
  },
);

contract(
  "a new zone or a set clock is told within a minute, and passing time is not",
  async ({ clock }, phone) => {
    const jumps = heardFrom(clock.onJump);
    await phone.wait(600_000);
    expect([clock.timeZone(), jumps.length]).toEqual(["Europe/Berlin", 0]);

    phone.clock.setZone("America/New_York");
    await phone.wait(60_000);
    expect([clock.timeZone(), jumps.length]).toEqual(["America/New_York", 1]);

    phone.clock.set(clock.now() - 3_600_000);
    await phone.wait(60_000);
    expect(jumps).toHaveLength(2);
  },
);
