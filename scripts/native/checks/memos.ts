import type { NativeCheck } from "../generatedProjects";

export const check: NativeCheck = () => {}; // SLOT
