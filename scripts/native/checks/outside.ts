import type { NativeCheck } from "../generatedProjects";
import { checkAndroidSurfaces } from "../glance/androidSurfaces";
import { checkIosSurfaces } from "../glance/iosSurfaces";
import { checkMirroredFields } from "../glance/mirroredFields";

export const check: NativeCheck = (projects) => {
  checkMirroredFields(projects);
  checkIosSurfaces(projects);
  checkAndroidSurfaces(projects);
};
