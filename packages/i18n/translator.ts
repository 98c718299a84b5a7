import { type Language, likelyLanguage } from "@packages/domain/text/languages";
import type { Region } from "@packages/domain/time/region";

import { type DateFormats, createDateFormats } from "./dateFormats";
import { type MoneyFormats, createMoneyFormats } from "./moneyFormats";
import { type Translate, i18n } from "./translate";

/** The user's language and formats, for texts on a screen or outside the app. */
export type Translator = {
  language: Language;
  /** Formats take their words from the app's language, and the rest from the device's country. */
  tag: string;
  region: Region;
  t: Translate;
  formats: DateFormats;
  money: MoneyFormats;
};

export function createTranslator(region: Region, choice: Language | "system"): Translator {
  const language = choice === "system" ? likelyLanguage(region.tag) : choice;
  const country = region.tag.split("-").find((subtag) => /^[A-Z]{2}$/.test(subtag));
  const tag = country ? `${language}-${country}` : language;
  const t = i18n.getFixedT(tag);
  const formats = createDateFormats(tag, region.uses24Hours, t);
  return { language, tag, region, t, formats, money: createMoneyFormats(tag, region.tag) };
}
