import { type ParseKeys, type TFunction, createInstance } from "i18next";

import { de } from "./locales/de";
import { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ["en", "de"] as const;
export type Language = (typeof LANGUAGES)[number];
export type MessageKey = ParseKeys;
export type Translate = TFunction;

export const i18n = createInstance();

i18n.use({
  type: "postProcessor",
  name: "unhyphenate",
  process: (text: string) => text.replaceAll("\u00ad", ""),
});

void i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // Texts go into native views, never into markup.
  interpolation: { escapeValue: false },
});

export const unhyphenated = i18n.cloneInstance({ postProcess: "unhyphenate" });
