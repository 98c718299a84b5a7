import { expect } from "vitest";

import { links } from "../native/linking";
import { locationAccess } from "../native/location";
import { centre } from "../native/notifications/centre";
import { adapterContract, contract } from "./contract";

const ON_BOTH = ["camera", "notifications", "microphone", "location", "calendar"];
const kindsOn = ({ platform }) =>
  platform === "ios" ? [...ON_BOTH, "speech", "reminders"] : ON_BOTH;

contract(
  "each starts unasked, and a request gets that one alone",
  async ({ permissions }, phone) => {
    for (const kind of kindsOn(phone)) {
      const states = [
        await permissions.status(kind),
        await permissions.request(kind),
        await phone.permissions.status(kind),
      ];
      expect(states, kind).toEqual(["unasked", "granted", "granted"]);
    }
  },
);

contract("a refusal stands", async ({ permissions }, phone) => {
  for (const kind of kindsOn(phone)) {
    phone.permissions.set(kind, "denied");
    expect([await permissions.status(kind), await permissions.request(kind)], kind).toEqual([
      "denied",
      "denied",
    ]);
  }
});

adapterContract("approximate location is not enough", async ({ permissions }, phone) => {
  locationAccess(phone).isPrecise = false;
  expect(await permissions.request("location")).toBe("denied");
});

adapterContract("the phone's settings open", async ({ permissions }, phone) => {
  await permissions.openSettings();
  expect(links(phone).opened).toEqual(["app-settings:"]);
});

adapterContract(
  "Android has no Reminders, and its speech goes with the microphone",
  async ({ permissions }) => {
    expect(await permissions.request("reminders")).toBe("unavailable");
    await permissions.request("microphone");
    expect(await permissions.status("speech")).toBe("granted");
  },
  ["android"],
);

adapterContract(
  "a channel that is switched off counts as denied",
  async ({ permissions }, phone) => {
    const IMPORTANCE_NONE = 2;
    phone.permissions.set("notifications", "granted");
    centre(phone).channels.set("reminders", { importance: IMPORTANCE_NONE });
    expect(await permissions.status("notifications")).toBe("denied");
  },
  ["android"],
);
