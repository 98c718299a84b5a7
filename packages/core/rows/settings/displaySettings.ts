import { LANGUAGES } from "@packages/domain/text/languages";
import { z } from "zod";

import { defineSetting } from "./setting";

export const appearanceSetting = defineSetting(
  "appearance",
  () => z.enum(["system", "light", "dark"]),
  "system",
);

export const languageSetting = defineSetting(
  "language",
  () => z.enum(["system", ...LANGUAGES]),
  "system",
);
