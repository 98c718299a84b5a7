import { memoize } from "@packages/domain/lib/memoize";
import type { Region } from "@packages/domain/time/region";
import { type MessageKey, unhyphenated } from "@packages/i18n/translate";
import { type Translator, createTranslator } from "@packages/i18n/translator";

import { languageSetting } from "../../rows/settings/displaySettings";
import { readSetting } from "../../rows/settings/setting";
import type { Db } from "../../store/store";

const TEXTS_KEPT = 1000;

// After every change, widgets and reminders ask for hundreds of texts, nearly all as before.
const translatorFor = memoize((choice): Translator => {
  const { region, language } = JSON.parse(choice);
  const translator = createTranslator(region, language);
  const t = unhyphenated.getFixedT(translator.tag);
  const textFor = memoize((input) => t(...(JSON.parse(input) as [MessageKey])), TEXTS_KEPT);
  return {
    ...translator,
    t: new Proxy(t, { apply: (_t, _this, input) => textFor(JSON.stringify(input)) }),
  };
}, 1);

/** For words that are stored or leave the app, and so come without the screens' soft hyphens. */
export const readTranslator = async (db: Db, region: Region): Promise<Translator> =>
  translatorFor(JSON.stringify({ region, language: await readSetting(db, languageSetting) }));
