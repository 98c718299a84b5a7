import { readFileSync } from "node:fs";

import { expect, it } from "vitest";

import { dueFromText } from "../due/due";
import { foldText } from "../search/foldText";
import { suggestTask } from "./suggestTask";

// Model-labelled, and written without sight of the rules.
const cases = readFileSync(new URL("unseenCases.jsonl", import.meta.url), "utf8")
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line));

it.each(cases)("suggests the labelled title and date for $id", (labelled) => {
  const { text, locale, date, time, title, titleHas } = labelled;
  const suggestion = suggestTask({ text }, { now: dueFromText(labelled.now), locale });
  const suggested = foldText(suggestion.title.text);

  expect(suggestion.due?.due ?? null).toEqual(date && { date, time });
  if (title) expect(suggested).toBe(foldText(title));
  else expect(suggested).toMatch(new RegExp(titleHas.map(foldText).join("|")));
});
