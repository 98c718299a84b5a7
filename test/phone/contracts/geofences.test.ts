import { expect } from "vitest";

import { HOME, OFFICE } from "../../fakeGeofences";
import { contract } from "./contract";

const home = { id: "home", ...HOME, radiusM: 100 };
const office = { id: "office", ...OFFICE, radiusM: 250 };

contract("each call replaces all that are watched", async ({ geofences }, phone) => {
  phone.permissions.set("location", "granted");
  for (const wanted of [[], [home, office], [office], []]) {
    expect(await geofences.watch(wanted)).toBe("watching");
    expect(phone.geofences.watched()).toEqual(wanted);
  }
});

contract(
  "watching needs the permission and location switched on, but stopping doesn't",
  async ({ geofences }, phone) => {
    phone.permissions.set("location", "granted");
    await geofences.watch([home]);
    phone.permissions.set("location", "denied");
    expect([await geofences.watch([office]), await geofences.watch([])]).toEqual([
      "unavailable",
      "watching",
    ]);
    expect(phone.geofences.watched()).toEqual([]);

    phone.permissions.set("location", "granted");
    phone.geofences.switchLocation(false);
    expect(await geofences.watch([office])).toBe("unavailable");
  },
);

contract("locating gives the position, or why there is none", async ({ geofences }, phone) => {
  phone.permissions.set("location", "denied");
  expect(await geofences.locate()).toBe("denied");
  phone.permissions.set("location", "unasked");
  expect(await geofences.locate()).toEqual({ ...HOME, accuracyM: 15 });
  phone.geofences.switchLocation(false);
  expect(await geofences.locate()).toBe("unavailable");
});
