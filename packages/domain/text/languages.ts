// The list is JSON, so that the config plugins can read it too.
import list from "./languageList.json" with { type: "json" };

export type Language = keyof typeof list;

/** What the app reads and speaks. */
export const LANGUAGES = Object.keys(list) as Language[];

/** English is what the others are translated from. */
export const TRANSLATED = LANGUAGES.filter((language) => language !== "en");

/** `name` is in the language's own words, and `threeLetters` is its code in ISO 639-3. */
export const byLanguage = <Value>(
  pick: (entry: { code: Language; name: string; threeLetters: string }) => Value,
) =>
  Object.fromEntries(LANGUAGES.map((code) => [code, pick({ code, ...list[code] })])) as Record<
    Language,
    Value
  >;

/** The language of a locale such as "fr-CH", or else English. */
export const likelyLanguage = (locale: string): Language =>
  LANGUAGES.find((language) => language === locale.split("-")[0]) ?? "en";
