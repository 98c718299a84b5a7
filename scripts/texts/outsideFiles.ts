import { readFileSync } from "node:fs";

import { LANGUAGES, type Language, TRANSLATED, byLanguage } from "@packages/domain/text/languages";
import type english from "@packages/i18n/locales/en/outside.json";

import { file } from "./file";

const NOTICE = "Written by `npm run texts` from packages/i18n.";

const texts = byLanguage(({ code }): typeof english =>
  JSON.parse(readFileSync(`packages/i18n/locales/${code}/outside.json`, "utf8")),
);

const asJson = (value: unknown) => [JSON.stringify(value, null, 2)];
const keysOf = <Texts extends object>(group: Texts) => Object.keys(group) as (keyof Texts)[];

const androidStrings = (language: Language) => [
  '<?xml version="1.0" encoding="utf-8"?>',
  `<!-- ${NOTICE} -->`,
  "<resources>",
  ...Object.entries(texts[language].android).map(
    ([name, text]) => `  <string name="${name}">${text}</string>`,
  ),
  "</resources>",
];

// Apple's files take the English text as their key.
const siriPhrases = (language: Language) => [
  `/* ${NOTICE} */`,
  ...keysOf(texts.en.siri).map(
    (key) => `"${texts.en.siri[key]}" = "${texts[language].siri[key]}";`,
  ),
];

function stringCatalog() {
  const strings = keysOf(texts.en.apple).map((key) => {
    const localizations = TRANSLATED.map((language) => [
      language,
      { stringUnit: { state: "translated", value: texts[language].apple[key] } },
    ]);
    return [texts.en.apple[key], { localizations: Object.fromEntries(localizations) }];
  });
  return { sourceLanguage: "en", strings: Object.fromEntries(strings), version: "1.0" };
}

/** Each language's outside.json, in the files that Android, iOS and the share server read. */
export const OUTSIDE_FILES = [
  ...LANGUAGES.map((language) => {
    const folder = language === "en" ? "values" : `values-${language}`;
    return file(
      `apps/mobile/modules/app-widgets/android/src/main/res/${folder}/strings.xml`,
      androidStrings(language),
    );
  }),
  ...TRANSLATED.map((language) =>
    file(`apps/mobile/targets/app/${language}.lproj/AppShortcuts.strings`, siriPhrases(language)),
  ),
  file("apps/mobile/targets/_shared/Localizable.xcstrings", asJson(stringCatalog())),
  file(
    "apps/backend/feature/share/page/texts.json",
    asJson(byLanguage(({ code }) => texts[code].sharedPage)),
  ),
];
