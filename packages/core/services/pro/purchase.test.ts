import { describe, expect, it, vi } from "vitest";

import { launchOn, launchTestApp, newPhone, relaunch } from "../../../../test/testApp";
import { refundPro, unlockPro } from "../../../../test/unlockPro";
import { hasPro } from "../../queries/pro/proGate";
import { purchases } from "../../rows/pro/proTables";
import { askPrice, buyPro, restorePro, verifyPro } from "./purchase";

const records = (app) => app.read((db) => db.select().from(purchases));

describe("buying", () => {
  it("records the purchase, which lasts with the store out of reach", async () => {
    const app = await launchTestApp();
    expect(await askPrice(app)).toEqual({ price: "€9.99" });
    expect(await buyPro(app)).toBe("purchased");
    expect(await records(app)).toEqual([
      { productId: "app.shuttertick.pro", unlocked: true, verifiedAt: app.ports.clock.now() },
    ]);

    app.ports.billing.behave("be unreachable");
    const next = await relaunch(app);
    await next.runner.settle();
    expect(await next.read(hasPro)).toBe(true);
  });

  it.each([
    ["cancel", "cancelled"],
    ["fail", "failed"],
    ["be unreachable", "unavailable"],
    ["stay pending", "pending"],
  ])("changes nothing when the store will %s", async (behaviour, outcome) => {
    const app = await launchTestApp();
    app.ports.billing.behave(behaviour);
    expect(await buyPro(app)).toBe(outcome);
    await app.runner.settle();
    expect(await records(app)).toEqual([]);
  });

  it("unlocks when a pending purchase is approved", async () => {
    const app = await launchTestApp();
    app.ports.billing.behave("stay pending");
    await buyPro(app);
    await app.runner.settle();
    app.ports.billing.grant();
    await app.runner.settle();
    expect(await app.read(hasPro)).toBe(true);
  });

  it("times out on a slow store, and still unlocks on the late answer", async () => {
    const app = await launchTestApp();
    app.runner.stop();
    app.ports.billing.behave("hang");
    const [price, purchase] = [askPrice(app), buyPro(app)];
    app.ports.clock.advance(15_000);
    expect(await price).toBe("timeout");
    app.ports.clock.advance(45_000);
    expect(await purchase).toBe("timeout");
    expect(await app.read(hasPro)).toBe(false);

    app.ports.billing.behave("succeed");
    await expect.poll(() => app.read(hasPro)).toBe(true);
  });
});

describe("restoring", () => {
  it.each([
    ["succeed", "purchased", true],
    ["cancel", "cancelled", false],
    ["be unreachable", "unavailable", false],
  ])("when the store will %s", async (behaviour, outcome, isPro) => {
    const app = await launchTestApp();
    app.ports.billing.grant();
    app.ports.billing.behave(behaviour);
    expect(await restorePro(app)).toBe(outcome);
    expect(await app.read(hasPro)).toBe(isPro);
  });

  it("finds nothing for an account that never bought", async () => {
    expect(await restorePro(await launchTestApp())).toBe("notFound");
  });

  it("happens by itself after a reinstall", async () => {
    const phone = newPhone();
    phone.billing.grant();
    const app = await launchOn(phone);
    await app.runner.settle();
    expect(await app.read(hasPro)).toBe(true);
  });
});

describe("losing Pro", () => {
  it("takes a refund", async () => {
    const app = await launchTestApp();
    await unlockPro(app);
    await refundPro(app);
    expect(await records(app)).toMatchObject([{ unlocked: false }]);
  });

  it("never follows from a timeout", async () => {
    const app = await launchTestApp();
    await unlockPro(app);
    app.runner.stop();
    app.ports.billing.behave("hang");
    const check = verifyPro(app);
    app.ports.clock.advance(15_000);
    expect(await check).toBe("timeout");
    expect(await app.read(hasPro)).toBe(true);
  });

  it("never follows from the store's empty copy on a phone that is offline", async () => {
    const app = await launchTestApp();
    await unlockPro(app);
    app.ports.billing.behave("be unreachable");
    vi.spyOn(app.ports.billing, "isUnlocked").mockResolvedValue(false);
    await verifyPro(app);
    expect(await app.read(hasPro)).toBe(true);
  });

  it("never follows from a no that was overtaken by the purchase", async () => {
    const app = await launchTestApp();
    vi.spyOn(app.ports.billing, "isUnlocked").mockImplementation(() =>
      buyPro(app).then(() => false),
    );
    await verifyPro(app);
    expect(await app.read(hasPro)).toBe(true);
  });
});
