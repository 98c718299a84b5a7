import { expect, it } from "vitest";

import { de } from "./locales/de";
import { en } from "./locales/en";

const placeholdersByKey = (messages, prefix = "") =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, [...new Set(value.match(/{{\w+/g))].sort()]]
      : placeholdersByKey(value, `${prefix}${key}.`),
  );

it("German has the keys and placeholders that English has", () => {
  expect(Object.fromEntries(placeholdersByKey(de))).toEqual(
    Object.fromEntries(placeholdersByKey(en)),
  );
});

it("a German word that large text makes wider than a line has a soft hyphen", () => {
  // This one becomes a task's title, and so is stored, searched and synced.
  const onScreen = JSON.stringify(de).replace(de.memo.recovered, "");
  expect(onScreen.replaceAll(/"\w+":/g, "").match(/\p{L}{15,}/gu)).toBeNull();
});
