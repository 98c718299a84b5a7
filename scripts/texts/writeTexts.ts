import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";

import { OUTSIDE_FILES } from "./outsideFiles";

for (const { path, content } of OUTSIDE_FILES) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
