import type { ContactWords } from "../suggestion/languages/contactWords";
import { LANGUAGES } from "../suggestion/languages/languages";

/** Finds the words of any language in a text that `foldText` has folded. */
const anyOf = (kind: keyof ContactWords) =>
  new RegExp(
    LANGUAGES.flatMap(({ contact }) => contact[kind]?.split(/,\s+/) ?? [])
      .map((word) => (word.startsWith("*") ? word.slice(1) : `\\b${word}`).replace("$", "\\b"))
      .join("|"),
  );

export const CALLING = anyOf("calling");
export const OTHER_NUMBER = anyOf("otherNumber");
export const OTHER_PURPOSE = anyOf("otherPurpose");
export const NOT_TO_VISIT = anyOf("notToVisit");
export const STREET = anyOf("street");
