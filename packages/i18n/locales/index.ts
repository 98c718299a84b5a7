import type { Language } from "@packages/domain/text/languages";

import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { it } from "./it";
import { nl } from "./nl";

/** Functions, because Metro runs a module when it is first used: a launch runs one language. */
export const TEXTS: Record<Language, () => object> = {
  en: () => en,
  de: () => de,
  fr: () => fr,
  es: () => es,
  it: () => it,
  nl: () => nl,
};
