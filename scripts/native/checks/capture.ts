import type { NativeCheck } from "../generatedProjects";

export const check: NativeCheck = (projects) => {
  projects.requireUsageText("NSCameraUsageDescription");
  projects.requireUsageText("NSPhotoLibraryUsageDescription");
  // Without it, "Save Image" in the share sheet ends the app.
  projects.requireUsageText("NSPhotoLibraryAddUsageDescription");
  projects.requirePermission("CAMERA");
  for (const name of ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"])
    projects.forbidPermission(name);
};
