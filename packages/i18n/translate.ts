// Hermes has no Intl.PluralRules, and without them i18next counts every language as English.
import "intl-pluralrules";

import { byLanguage } from "@packages/domain/text/languages";
import { type ParseKeys, type TFunction, createInstance } from "i18next";

import { TEXTS } from "./locales";
import type { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type MessageKey = ParseKeys;
export type Translate = TFunction;

export const i18n = createInstance();

i18n.use({
  type: "postProcessor",
  name: "unhyphenate",
  process: (text: string) => text.replaceAll("\u00ad", ""),
});

void i18n.init({
  resources: byLanguage(({ code }) => ({
    get translation() {
      return TEXTS[code]();
    },
  })),
  // i18next's name for no language. With "en" it would load English at every launch.
  lng: "dev",
  fallbackLng: "en",
  initAsync: false,
  // Texts go into native views, never into markup.
  interpolation: { escapeValue: false },
});

export const unhyphenated = i18n.cloneInstance({ postProcess: "unhyphenate" });
