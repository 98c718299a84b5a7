import { expect, it } from "vitest";

import { pastedLines } from "./pastedLines";

it.each([
  "Milk\nEggs",
  "\ufeffMilk\r\n\r\n  Eggs \r\n",
  "- Milk\n•Eggs",
  "1. Milk\r2) Eggs",
  "- Milk\n- Eggs\n- ",
  "1. Milk\n2. Eggs\n3. ",
  "Milk\n\u200b\nEggs",
  "- [ ] Milk\n☐ Eggs",
])("reads %j as two items", (text) => expect(pastedLines(text)).toEqual(["Milk", "Eggs"]));

it("keeps numbers that belong to the text", () => {
  expect(pastedLines("1. Rate zahlen")).toEqual(["1. Rate zahlen"]);
  expect(pastedLines("3. März Miete\n-5 degrees")).toEqual(["3. März Miete", "-5 degrees"]);
});
