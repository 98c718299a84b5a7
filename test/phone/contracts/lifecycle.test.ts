import { expect } from "vitest";

import { contract, heardFrom } from "./contract";

contract("leaving and coming back are told", async ({ lifecycle }, phone) => {
  const changes = heardFrom(lifecycle.onForegroundChange);
  for (const isForeground of [false, true]) {
    phone.lifecycle.setForeground(isForeground);
    await phone.wait(0);
    expect([lifecycle.isForeground(), changes.at(-1)]).toEqual([isForeground, isForeground]);
  }
});
