import assert from "node:assert/strict";

import type { NativeCheck } from "../generatedProjects";

export const check: NativeCheck = (projects) => {
  projects.requireUsageText("NSLocationWhenInUseUsageDescription");
  projects.requireUsageText("NSLocationAlwaysAndWhenInUseUsageDescription");
  projects.requireUsageText("NSMotionUsageDescription");
  assert(
    (projects.infoPlist.UIBackgroundModes as string[]).includes("location"),
    "iOS lacks the background mode that geofencing needs",
  );
  projects.requirePermission("ACCESS_FINE_LOCATION");
  projects.requirePermission("ACCESS_BACKGROUND_LOCATION");
};
