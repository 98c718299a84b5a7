import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import type { NativeCheck } from "../generatedProjects";

const IOS_GEOFENCING = "node_modules/expo-location/ios/TaskConsumers/EXGeofencingTaskConsumer.m";

export const check: NativeCheck = (projects) => {
  projects.requireUsageText("NSLocationWhenInUseUsageDescription");
  projects.requireUsageText("NSLocationAlwaysAndWhenInUseUsageDescription");
  projects.requireUsageText("NSMotionUsageDescription");
  projects.requirePermission("ACCESS_FINE_LOCATION");
  projects.requirePermission("ACCESS_BACKGROUND_LOCATION");
  assert(
    !readFileSync(IOS_GEOFENCING, "utf8").includes("allowsBackgroundLocationUpdates = YES"),
    "expo-location is unpatched, and needs a background mode that the app doesn't have",
  );
};
