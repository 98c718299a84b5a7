import type { Region } from "@packages/domain/time/region";
import { unhyphenated } from "@packages/i18n/translate";
import { type Translator, createTranslator } from "@packages/i18n/translator";

import { languageSetting } from "../../rows/settings/displaySettings";
import { readSetting } from "../../rows/settings/setting";
import type { Db } from "../../store/store";

/** For words that are stored or leave the app, and so come without the screens' soft hyphens. */
export async function readTranslator(db: Db, region: Region): Promise<Translator> {
  const translator = createTranslator(region, await readSetting(db, languageSetting));
  return { ...translator, t: unhyphenated.getFixedT(translator.tag) };
}
