import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";

import { INDEX_FILES } from "./indexFiles";
import { OUTSIDE_FILES } from "./outsideFiles";

for (const { path, content } of [...INDEX_FILES, ...OUTSIDE_FILES]) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
