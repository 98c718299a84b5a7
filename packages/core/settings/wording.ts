import { type DateFormats, createDateFormats } from "@packages/i18n/dateFormats";
import {
  LANGUAGES,
  type Language,
  type Translate,
  i18n,
  unhyphenated,
} from "@packages/i18n/translate";
import type { Region } from "@packages/platform/region";

import type { Db } from "../store/store";
import { languageSetting } from "./displaySettings";
import { readSetting } from "./setting";

/** All it takes to put something into the user's words, on a screen or outside the app. */
export type Wording = { language: Language; region: Region; t: Translate; formats: DateFormats };

export function createWording(region: Region, choice: Language | "system"): Wording {
  const [deviceLanguage, ...subtags] = region.tag.split("-");
  const language =
    choice === "system" ? (LANGUAGES.find((known) => known === deviceLanguage) ?? "en") : choice;
  // Dates take their words from the app's language and their order from the device's country.
  const country = subtags.find((subtag) => /^[A-Z]{2}$/.test(subtag));
  const t = i18n.getFixedT(language);
  const formats = createDateFormats(
    country ? `${language}-${country}` : language,
    region.uses24Hours,
    t,
  );
  return { language, region, t, formats };
}

/** For words that are stored or leave the app, and so come without the screens' soft hyphens. */
export async function readWording(db: Db, region: Region): Promise<Wording> {
  const wording = createWording(region, await readSetting(db, languageSetting));
  return { ...wording, t: unhyphenated.getFixedT(wording.language) };
}
