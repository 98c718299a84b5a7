import type { NativeCheck } from "../generatedProjects";

export const check: NativeCheck = (projects) => {
  projects.requireUsageText("NSLocationWhenInUseUsageDescription");
  projects.requireUsageText("NSLocationAlwaysAndWhenInUseUsageDescription");
  projects.requireUsageText("NSMotionUsageDescription");
  projects.requirePermission("ACCESS_FINE_LOCATION");
  projects.requirePermission("ACCESS_BACKGROUND_LOCATION");
};
