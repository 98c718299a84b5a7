import type { Region } from "@packages/domain/time/region";
import { unhyphenated } from "@packages/i18n/translate";
import { type Translator, createTranslator } from "@packages/i18n/translator";

import { languageSetting } from "../../rows/settings/displaySettings";
import { readSetting } from "../../rows/settings/setting";
import type { Db } from "../../store/store";

// Kept, since its formats take milliseconds to make on a phone.
let last: { choice: string; translator: Translator } | undefined;

/** For words that are stored or leave the app, and so come without the screens' soft hyphens. */
export async function readTranslator(db: Db, region: Region): Promise<Translator> {
  const language = await readSetting(db, languageSetting);
  const choice = [language, ...Object.values(region)].join();
  if (last?.choice !== choice) {
    const made = createTranslator(region, language);
    last = { choice, translator: { ...made, t: unhyphenated.getFixedT(made.tag) } };
  }
  return last.translator;
}
