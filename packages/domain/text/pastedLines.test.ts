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
  "○ Milk\n● Eggs",
  "- [ ] Milk\n☐ Eggs",
])("reads %j as two items", (text) => expect(pastedLines(text).items).toEqual(["Milk", "Eggs"]));

it("keeps numbers that belong to the text", () => {
  expect(pastedLines("1. Rate zahlen").items).toEqual(["1. Rate zahlen"]);
  expect(pastedLines("3. März Miete\n-5 degrees").items).toEqual(["3. März Miete", "-5 degrees"]);
});

it.each([
  "Packing\n1. Socks\n2. [x] Charger",
  "Packing:\n- [ ] Socks\n- [X] Charger",
  "Packing\n☐ Socks\n☑\ufe0f Charger",
])("leaves the heading and the ticked item out of %j", (text) => {
  const { items, leftOut } = pastedLines(text);
  expect(items).toEqual(["Socks"]);
  expect(leftOut).toEqual([expect.stringMatching(/^Packing/), "Charger"]);
});
