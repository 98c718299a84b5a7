import type { GeofenceReport } from "@packages/platform/geofences";

import { NativeError } from "../host/bridge";
import { expoModule, phoneState } from "../host/define";
import type { Device } from "../host/device";
import { demandPermission, permissionAnswer, permissionFunctions } from "./permissionAnswers";
import { registerTask, startTask } from "./taskManager";

type Region = { identifier: string; latitude: number; longitude: number; radius: number };

/** `phone.permissions` has "always". These are the lesser grants. */
export const locationAccess = phoneState(() => ({ isWhileUsingGranted: false, isPrecise: true }));

async function whileUsing(phone: Device) {
  const { isWhileUsingGranted, isPrecise } = locationAccess(phone);
  const state = isWhileUsingGranted ? "granted" : await phone.permissions.status("location");
  const [precise, rough] = phone.platform === "ios" ? ["full", "reduced"] : ["fine", "coarse"];
  return {
    ...permissionAnswer(state),
    [phone.platform]: { accuracy: isPrecise ? precise : rough },
  };
}

function report(phone: Device, regions: Region[], { id, isInside }: GeofenceReport): void {
  // Entering and being inside are both 1, leaving and being outside both 2.
  const state = isInside ? 1 : 2;
  const region = regions.find(({ identifier }) => identifier === id);
  if (region)
    void startTask(phone, "geofencing", { eventType: state, region: { ...region, state } });
}

export default expoModule("ExpoLocation", (phone) => ({
  ...permissionFunctions(phone, "location", "BackgroundPermissionsAsync"),
  getForegroundPermissionsAsync: () => whileUsing(phone),
  async requestForegroundPermissionsAsync() {
    if ((await whileUsing(phone)).canAskAgain) locationAccess(phone).isWhileUsingGranted = true;
    return whileUsing(phone);
  },
  hasServicesEnabledAsync: async () => (await phone.geofences.locate()) !== "unavailable",
  async getCurrentPositionAsync() {
    if (!(await whileUsing(phone)).granted) throw new NativeError("ERR_LOCATION_UNAUTHORIZED");
    const found = await phone.geofences.locate();
    if (typeof found === "string") throw new NativeError("ERR_CURRENT_LOCATION_IS_UNAVAILABLE");
    const coords = { latitude: found.lat, longitude: found.lon, accuracy: found.accuracyM };
    return { coords, timestamp: phone.clock.now() };
  },
  async startGeofencingAsync(taskName: string, { regions }: { regions: Region[] }) {
    await demandPermission(phone, "location");
    registerTask(phone, taskName, "geofencing");
    await phone.geofences.defineTask(async (each) => report(phone, regions, each));
    // With location switched off nothing is watched, and no error says so.
    await phone.geofences.watch(
      regions.map(({ identifier, latitude, longitude, radius }) => ({
        id: identifier,
        lat: latitude,
        lon: longitude,
        radiusM: radius,
      })),
    );
  },
}));
