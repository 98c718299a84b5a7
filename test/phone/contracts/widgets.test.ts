import { expect } from "vitest";

import { launchTestApp } from "../../testApp";
import { contract, heardFrom } from "./contract";

async function realSnapshot() {
  const { runner, ports } = await launchTestApp();
  await runner.settle();
  return ports.widgets.state().phone;
}

contract(
  "an action is told, and waits in the inbox until a snapshot settles it",
  async ({ widgets }, phone) => {
    const actions = heardFrom(widgets.onAction);
    phone.widgets.deliver({ first: "{}", second: "[]" });
    expect(await widgets.inbox()).toEqual({ first: "{}", second: "[]" });
    expect(actions).toHaveLength(1);

    const watch = await realSnapshot();
    const snapshots = { phone: { ...watch, settledIds: ["first"] }, watch };
    await widgets.publish(snapshots);
    expect(phone.widgets.state()).toMatchObject(snapshots);
    expect(await widgets.inbox()).toEqual({ second: "[]" });
  },
);

contract(
  "on Android the live view is a notification, and needs their permission",
  async ({ widgets }, phone) => {
    expect([widgets.system(), await widgets.isLiveAllowed()]).toEqual([
      phone.platform,
      phone.platform === "ios",
    ]);
    phone.permissions.set("notifications", "granted");
    expect(await widgets.isLiveAllowed()).toBe(true);
  },
);
