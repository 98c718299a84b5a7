import { expect, test } from "vitest";

import { beyondHermes } from "./beyondHermes";

test.each([
  ["tasks?.toSorted(byDue)", [".toSorted"]],
  ["new Intl.ListFormat(tag).format(names)", ["Intl.ListFormat"]],
  ["byId.values()\n  .map(title)", [".values()\n  .map"]],
  ["Buffer.from(bytes)", ["Buffer.from"]],
  ["Object.values(byId).map(title); ArrayBuffer.isView(bytes)", []],
  ['// tasks.toSorted()\nlog("Object.groupBy")', []],
])("finds in %j what a phone lacks", (source, found) => {
  expect(beyondHermes(source)).toEqual(found);
});
