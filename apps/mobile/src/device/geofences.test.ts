import { expect, it, vi } from "vitest";

import { createGeofences } from "./geofences";

const phone = vi.hoisted(() => ({ requests: 0 }));

vi.mock("expo-task-manager", () => ({}));
vi.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: phone.requests > 0 }),
  async requestForegroundPermissionsAsync() {
    phone.requests += 1;
    return { granted: true };
  },
  getCurrentPositionAsync: async () => ({ coords: { latitude: 52, longitude: 13, accuracy: 8 } }),
}));

it("locating asks for the permission only while it is missing", async () => {
  const { locate } = createGeofences();
  await locate();
  expect(await locate()).toEqual({ lat: 52, lon: 13, accuracyM: 8 });
  expect(phone.requests).toBe(1);
});
