const READING_LANGUAGES = ["en", "de", "fr", "es", "it", "nl"] as const;
export type ReadingLanguage = (typeof READING_LANGUAGES)[number];

/** The language that a photo most likely is in: the device's, or else English. */
export const likelyLanguage = (locale: string): ReadingLanguage =>
  READING_LANGUAGES.find((language) => language === locale.split("-")[0]) ?? "en";

/** Every language that the app reads, the likeliest first. */
export const readingLanguages = (locale: string): ReadingLanguage[] => [
  ...new Set([likelyLanguage(locale), ...READING_LANGUAGES]),
];
