import type { Document } from "../suggestion/document/document";

const COUNTRY_DOMAIN = /(?:www\.|@)[\w.-]+\.([a-z]{2})\b(?!\.\w)/;
const IBAN_START = /\b([A-Z]{2})\d\d(?: ?[A-Z\d]{4}){3}/;

/** Where a letter may be from, likeliest first: by its addresses, its account and its language. */
export function countriesOf({ blocks, language }: Document): string[] {
  const text = blocks.map((block) => block.text).join("\n");
  const domain = COUNTRY_DOMAIN.exec(text)?.[1]?.replace("uk", "gb");
  const ofLanguage = language.code !== "en" ? language.code : text.includes("$") ? "us" : "gb";
  return [domain, IBAN_START.exec(text)?.[1], ofLanguage].flatMap(
    (code) => code?.toUpperCase() ?? [],
  );
}
