import type { NativeCheck } from "../generatedProjects";
import { checkAndroidSurfaces } from "../widget/androidSurfaces";
import { checkIosSurfaces } from "../widget/iosSurfaces";
import { checkMirroredFields } from "../widget/mirroredFields";

export const check: NativeCheck = (projects) => {
  checkMirroredFields(projects);
  checkIosSurfaces(projects);
  checkAndroidSurfaces(projects);
};
