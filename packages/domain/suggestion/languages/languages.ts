// Written by `npm run texts`.

import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { it } from "./it";
import { nl } from "./nl";

export const LANGUAGES = [en, de, fr, es, it, nl];
