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
  const texts = JSON.stringify(de).replaceAll(/"\w+":/g, "");
  expect(texts.match(/\p{L}{15,}/gu)).toBeNull();
});
