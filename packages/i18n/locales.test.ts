import { readFileSync } from "node:fs";

import { COLUMNS, columnKey } from "@packages/domain/import/csv/columns";
import { readCoordinates } from "@packages/domain/place/coordinates";
import { readTypedEntry } from "@packages/domain/quickAdd/readTypedEntry";
import { LANGUAGES as WORD_LISTS } from "@packages/domain/suggestion/languages/languages";
import { LANGUAGES, TRANSLATED } from "@packages/domain/text/languages";
import { describe, expect, it } from "vitest";

import { formatBytes } from "./formatBytes";
import { TEXTS } from "./locales";
import { createTranslator } from "./translator";

const PLURAL = /(?<!_ordinal)_(one|two|few|many|other)$/;
const ORDINAL = /_ordinal_/;

const readFile = (language, name) =>
  JSON.parse(readFileSync(new URL(`locales/${language}/${name}.json`, import.meta.url), "utf8"));

const flatten = (texts, prefix = "") =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const textsOf = (language) =>
  Object.fromEntries(flatten({ ...TEXTS[language](), outside: readFile(language, "outside") }));

const english = textsOf("en");
/** A key without the ending that picks a form, such as "_one", "_ordinal_one" or "_sunday". */
const stemOf = (key) => key.replace(/(_ordinal)?_(one|two|few|many|other|[a-z]{3,}day)$/, "");
const stemsOf = (keys) => [...new Set(keys.map(stemOf))].sort();
const englishByStem = Object.fromEntries(
  Object.entries(english).map(([key, text]) => [stemOf(key), text]),
);
const placeholdersIn = (text) => [...new Set(text.match(/{+[^{}]+}+/g))].sort();
const quotedIn = (text) => text.match(/[“„«‘]\s*(.+?)\s*[”“»’][^’”]*$/)[1];
const translatorFor = (tag, choice) =>
  createTranslator({ tag, uses24Hours: true, firstWeekday: 1 }, choice ?? "system");

describe.each(LANGUAGES)("%s", (language) => {
  const texts = textsOf(language);
  const keys = Object.keys(texts);

  it("has the keys that English has", () => {
    expect(stemsOf(keys)).toEqual(stemsOf(Object.keys(english)));
  });

  it("has the placeholders and the number of lines that English has", () => {
    const shapeOf = (text) => [placeholdersIn(text), text.split("\n").length];
    for (const key of keys) {
      const original = english[key] ?? englishByStem[stemOf(key)];
      expect.soft(shapeOf(texts[key]), key).toEqual(shapeOf(original));
    }
  });

  it("has its own plural forms, for counts below a million", () => {
    const rules = new Intl.PluralRules(language);
    const counts = [...Array(200).keys(), 1000, 10_000, 100_000];
    const forms = [...new Set(counts.map((count) => rules.select(count)))];
    const isPlural = (key) => PLURAL.test(key);
    const counted = stemsOf([...Object.keys(english), ...keys].filter(isPlural));
    expect(keys.filter(isPlural).sort()).toEqual(
      counted.flatMap((stem) => forms.map((form) => `${stem}_${form}`)).sort(),
    );
  });

  it("has all of its ordinal forms wherever it has one", () => {
    const forms = new Intl.PluralRules(language, { type: "ordinal" }).resolvedOptions()
      .pluralCategories;
    const ordinals = keys.filter((key) => ORDINAL.test(key));
    expect(ordinals.toSorted()).toEqual(
      stemsOf(ordinals)
        .flatMap((stem) => forms.map((form) => `${stem}_ordinal_${form}`))
        .sort(),
    );
  });

  it("has a soft hyphen in a word that large text makes wider than a line", () => {
    const shown = flatten(TEXTS[language]()).map(([, text]) => text);
    expect(shown.join(" ").match(/\p{L}{15,}/gu)).toBeNull();
  });

  it.each([language, "en-US"])(
    "gives examples that quick add understands on a phone in %s",
    (locale) => {
      const read = (text) =>
        readTypedEntry(text, { now: { date: "2027-01-05", time: "09:30" }, locale });
      for (const text of [quotedIn(texts["quickAdd.placeholder"]), texts["widgets.example.spoken"]])
        expect.soft(read(text), text).toEqual({
          title: text.split(" ")[0],
          due: { date: "2027-01-08", time: "15:00" },
        });
      expect(read(`Tablets ${quotedIn(texts["quickAdd.unclearRepeat"])}`)).toMatchObject({
        title: "Tablets",
        repeatRule: { unit: "day", interval: 1, times: ["08:00", "20:00"] },
      });
    },
  );

  it("gives an example of coordinates that can be read", () => {
    const [example] = texts["place.coordinatesExample"].match(/\d.*/);
    const [lat, lon] = example
      .match(/-?\d+[.,]\d+/g)
      .map((number) => Number(number.replace(",", ".")));
    expect(readCoordinates(example, language)).toEqual({ lat, lon });
  });

  it("exports columns under names that an import knows", () => {
    for (const [column, name] of Object.entries(readFile(language, "imports").columns))
      expect.soft(COLUMNS[column]).toContain(columnKey(name));
  });

  it("teaches the phrase that Siri knows", () => {
    expect(texts["widgets.help.siri.steps"]).toContain(
      texts["outside.siri.addTask"].replace(/\${\w+}/, "Shuttertick"),
    );
  });

  it("has nothing in its native texts that Android or iOS would need escaped", () => {
    const { android, siri } = readFile(language, "outside");
    const permissions = TRANSLATED.includes(language) ? readFile(language, "permissions") : {};
    const native = flatten({ android, siri, permissions });
    expect(native.filter(([, text]) => /["'&<\\\n]/.test(text))).toEqual([]);
  });
});

it("every language has a word list", () => {
  expect(WORD_LISTS.map(({ code }) => code)).toEqual(LANGUAGES);
});

it("a phone in a language that the app lacks gets English", () => {
  expect(translatorFor("pl-PL").t("common.today")).toBe("Today");
});

it.each([
  ["fr-FR", "system", "8 janv. 2027 | 1,5 Mo | 12 000 tâches. | 1 124,60 €"],
  ["es-ES", "system", "8 ene 2027 | 1,5 MB | 12.000 tareas. | 1124,60 €"],
  ["es-MX", "system", "8 ene 2027 | 1.5 MB | 12,000 tareas. | EUR 1,124.60"],
  ["en-NL", "nl", "8 jan 2027 | 1,5 MB | 12.000 taken. | € 1.124,60"],
])("numbers and money follow a phone in %s, with the language on %s", (tag, choice, expected) => {
  const { t, formats, money } = translatorFor(tag, choice);
  const shown = [
    formats.date("2027-01-08", "withYear"),
    formatBytes(1_500_000, t),
    t("imports.tasks", { count: 12_000 }),
    money.shown("1124.60", "EUR"),
  ];
  expect(shown.join(" | ").replace(/\s/g, " ")).toBe(expected);
});
