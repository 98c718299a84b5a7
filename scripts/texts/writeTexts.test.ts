import { readFileSync } from "node:fs";

import { expect, it } from "vitest";

import { INDEX_FILES } from "./indexFiles";
import { OUTSIDE_FILES } from "./outsideFiles";

it.each([...INDEX_FILES, ...OUTSIDE_FILES])(
  "`npm run texts` has written $path",
  ({ path, content }) => {
    expect(readFileSync(path, "utf8")).toBe(content);
  },
);
