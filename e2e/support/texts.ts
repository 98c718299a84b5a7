import { readFileSync } from "node:fs";

import type { Language } from "@packages/domain/text/languages";

/** Looks up a text without placeholders, such as "task.due". */
export const textsIn =
  (language: Language) =>
  (key: string): string => {
    const [feature, ...path] = key.split(".");
    const file = readFileSync(`packages/i18n/locales/${language}/${feature}.json`, "utf8");
    return path.reduce((texts, name) => texts[name], JSON.parse(file));
  };
