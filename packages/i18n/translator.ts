import type { Region } from "@packages/domain/time/region";

import { type DateFormats, createDateFormats } from "./dateFormats";
import { type MoneyFormats, createMoneyFormats } from "./moneyFormats";
import { LANGUAGES, type Language, type Translate, i18n } from "./translate";

/** The user's language and formats, for texts on a screen or outside the app. */
export type Translator = {
  language: Language;
  region: Region;
  t: Translate;
  formats: DateFormats;
  money: MoneyFormats;
};

export function createTranslator(region: Region, choice: Language | "system"): Translator {
  const [deviceLanguage, ...subtags] = region.tag.split("-");
  const language =
    choice === "system" ? (LANGUAGES.find((known) => known === deviceLanguage) ?? "en") : choice;
  // Dates take their words from the app's language and their order from the device's country.
  const country = subtags.find((subtag) => /^[A-Z]{2}$/.test(subtag));
  const t = i18n.getFixedT(language);
  const tag = country ? `${language}-${country}` : language;
  const formats = createDateFormats(tag, region.uses24Hours, t);
  return { language, region, t, formats, money: createMoneyFormats(tag, region.tag) };
}
