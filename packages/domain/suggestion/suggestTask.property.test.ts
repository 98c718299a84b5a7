import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { dueSchema } from "../due/dueSchema";
import { memoize } from "../lib/memoize";
import { wallFromMillis } from "../time/wallTime";
import { LANGUAGES } from "./languages/languages";
import { calendarWordsOf, entriesOf } from "./languages/lexicon";
import { readTypedTask } from "./readTypedTask";
import { suggestTask } from "./suggestTask";

const RUNS = { seed: 3, numRuns: 600 };
/** Half of the strings stand in a bill, so that the reader of documents meets them too. */
const BILL = "Tern Ltd\nYork YO1 7HH\n\nSubject: Invoice\n\nDear Ada,\nTotal 9.00\n";
const CLUSTERS = ["👩‍👩‍👧", "🇩🇪", "👍🏽", "q\u0323\u0307", "𝒜", "語"];

const now = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }).map(wallFromMillis);

const phrasesOf = memoize(({ words }) => {
  const lists = Object.values(words).flatMap((each) =>
    typeof each === "string" ? each : Object.values(each),
  );
  return entriesOf(lists.join()).flat();
});

/** Random characters hardly ever make a date, so most pieces come from a language's own words. */
const input = fc.constantFrom(...LANGUAGES).chain((language) => {
  const oneOf = (words) => fc.nat(words.length - 1).map((index) => words[index]);
  const piece = fc.oneof(
    oneOf(phrasesOf(language)),
    oneOf(calendarWordsOf(language)),
    fc.nat(32).map(String),
    fc.nat(2100).map(String),
    fc.string({ unit: "binary" }),
    fc.constantFrom("\ud83d", "constructor", "__proto__", "9".repeat(400), ...CLUSTERS),
  );
  const gap = fc.constantFrom(" ", " ", " ", "", "\n", ".", "/", "-", ":", ", ");
  const text = fc
    .array(fc.tuple(piece, gap), { maxLength: 30, size: "max" })
    .map((pieces) => pieces.flat().join(""));
  return fc.record({ text, now, locale: fc.constantFrom(language.code, "en-US", "ja-JP", "") });
});

describe("for any string", () => {
  it("nothing throws, no date is past or impossible, and no title is too long or broken", () => {
    let dates = 0;
    fc.assert(
      fc.property(input, ({ text, ...context }) => {
        const { title, otherTitles, due, otherDues } = suggestTask(
          { text: (text.length % 2 ? BILL : "") + text },
          context,
        );
        for (const each of [due, ...otherDues, readTypedTask(text, context)]) {
          if (!each?.due) continue;
          dates++;
          expect(dueSchema.parse(each.due).date >= context.now.date).toBe(true);
        }
        for (const each of title ? [title, ...otherTitles] : [])
          expect(each.text).toMatch(/^[^\p{Cs}\n]{1,80}$/u);
      }),
      RUNS,
    );
    expect(dates).toBeGreaterThan(150);
  });

  it("a long title is cut between two characters", () => {
    const clusters = fc.array(fc.constantFrom(...CLUSTERS), { minLength: 81, maxLength: 90 });
    fc.assert(
      fc.property(clusters, (rest) => {
        const characters = ["語", ...rest];
        const context = { now: wallFromMillis(0), locale: "en-GB" };
        const { title } = suggestTask({ text: characters.join("") }, context);
        expect(characters.map((_, index) => characters.slice(0, index + 1).join(""))).toContain(
          title?.text,
        );
      }),
      { ...RUNS, numRuns: 100 },
    );
  });

  it("a long title with spaces is cut at a word", () => {
    const { title } = suggestTask(
      { text: "Abcdefgh ".repeat(20) },
      { now: wallFromMillis(0), locale: "en-GB" },
    );
    expect(title?.text).toBe("Abcdefgh ".repeat(9).trim());
  });
});
