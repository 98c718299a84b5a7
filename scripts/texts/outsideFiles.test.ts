import { readFileSync } from "node:fs";

import { expect, it } from "vitest";

import { OUTSIDE_FILES } from "./outsideFiles";

it.each(OUTSIDE_FILES)("`npm run texts` has written $path", ({ path, content }) => {
  expect(readFileSync(path, "utf8")).toBe(content);
});
