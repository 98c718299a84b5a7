import { LANGUAGES, type Language, likelyLanguage } from "../text/languages";

/** Every language that the app reads, the likeliest first. */
export const readingLanguages = (locale: string): Language[] => [
  ...new Set([likelyLanguage(locale), ...LANGUAGES]),
];
