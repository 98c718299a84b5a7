// Written by `npm run texts`.

import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { it } from "./it";
import { nl } from "./nl";

/** Functions, because Metro runs a module when it is first used: a launch runs one language. */
export const TEXTS = {
  en: (): object => en,
  de: (): object => de,
  fr: (): object => fr,
  es: (): object => es,
  it: (): object => it,
  nl: (): object => nl,
};
