import { readdirSync } from "node:fs";
import { basename } from "node:path";

import { LANGUAGES } from "@packages/domain/text/languages";

import { file } from "./file";

const LOCALES = "packages/i18n/locales";

const features = readdirSync(`${LOCALES}/en`)
  .filter((name) => name.endsWith(".json") && name !== "outside.json")
  .map((name) => basename(name, ".json"))
  .sort();

const source = (path: string, lines: string[]) =>
  file(path, ["// Written by `npm run texts`.", "", ...lines]);

const languageImports = LANGUAGES.toSorted().map((code) => `import { ${code} } from "./${code}";`);

/** The imports of every language's texts and word list, since a bundler can't list a folder. */
export const INDEX_FILES = [
  ...LANGUAGES.map((code) =>
    source(`${LOCALES}/${code}/index.ts`, [
      ...features.map((feature) => `import ${feature} from "./${feature}.json";`),
      "",
      `export const ${code} = {`,
      ...features.map((feature) => `  ${feature},`),
      "};",
    ]),
  ),
  source(`${LOCALES}/index.ts`, [
    ...languageImports,
    "",
    "/** Functions, because Metro runs a module when it is first used: a launch runs one language. */",
    "export const TEXTS = {",
    ...LANGUAGES.map((code) => `  ${code}: (): object => ${code},`),
    "};",
  ]),
  source("packages/domain/suggestion/languages/languages.ts", [
    ...languageImports,
    "",
    `export const LANGUAGES = [${LANGUAGES.join(", ")}];`,
  ]),
];
