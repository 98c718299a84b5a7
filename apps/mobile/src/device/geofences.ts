import type { Geofences } from "@packages/platform/geofences";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  startGeofencingAsync,
} from "expo-location";
import { isTaskRegisteredAsync, unregisterTaskAsync } from "expo-task-manager";

export const GEOFENCE_TASK = "places";

const unavailable = () => "unavailable" as const;

/** Android pauses the app even for a needless request, and each return can locate again. */
async function mayLocate(): Promise<boolean> {
  const { granted, android } = await getForegroundPermissionsAsync();
  if (granted && android?.accuracy !== "coarse") return true;
  return (await requestForegroundPermissionsAsync()).granted;
}

async function locate() {
  if (!(await mayLocate())) return "denied" as const;
  const { coords } = await getCurrentPositionAsync({
    accuracy: Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy ?? 0 };
}

export const createGeofences = (): Geofences => ({
  async watch(geofences) {
    if (geofences.length === 0) {
      // On Android, `stopGeofencingAsync` throws once the permission is gone.
      if (await isTaskRegisteredAsync(GEOFENCE_TASK)) await unregisterTaskAsync(GEOFENCE_TASK);
      return "watching";
    }
    // With location switched off, Android would accept the regions and watch none.
    if (!(await hasServicesEnabledAsync())) return "unavailable";
    const regions = geofences.map(({ id, lat, lon, radiusM }) => ({
      identifier: id,
      latitude: lat,
      longitude: lon,
      radius: radiusM,
    }));
    return startGeofencingAsync(GEOFENCE_TASK, regions).then(() => "watching", unavailable);
  },
  locate: () => locate().catch(unavailable),
});
