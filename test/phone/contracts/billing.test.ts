import { expect } from "vitest";

import { contract, heardFrom } from "./contract";

contract("a purchase unlocks, and can be restored", async ({ billing }) => {
  expect(await billing.getProduct()).toEqual({ price: "€9.99" });
  expect([await billing.isUnlocked(), await billing.restore()]).toEqual([false, false]);
  expect(await billing.buy()).toBe("purchased");
  expect([await billing.isUnlocked(), await billing.restore()]).toEqual([true, true]);
});

contract(
  "a purchase that doesn't go through says why, and unlocks nothing",
  async ({ billing }, phone) => {
    const outcomes = { cancel: "cancelled", fail: "failed", "stay pending": "pending" };
    for (const [behaviour, outcome] of Object.entries(outcomes)) {
      phone.billing.behave(behaviour);
      expect([await billing.buy(), await billing.isUnlocked()]).toEqual([outcome, false]);
    }
  },
);

contract("a store out of reach is never taken for a refund", async ({ billing }, phone) => {
  phone.billing.grant();
  phone.billing.behave("be unreachable");
  for (const ask of [billing.getProduct, billing.buy, billing.restore, billing.isUnlocked])
    expect(await ask()).toBe("unavailable");
});

contract(
  "a cancelled sign-in restores nothing",
  async ({ billing }, phone) => {
    phone.billing.behave("cancel");
    expect(await billing.restore()).toBe("cancelled");
  },
  ["ios"],
);

contract("a purchase or refund outside the app is told", async ({ billing }, phone) => {
  const changes = heardFrom(billing.onChange);
  phone.billing.grant();
  phone.billing.refund();
  await phone.wait(0);
  expect(changes).toHaveLength(2);
});
