import { expect, it } from "vitest";

import { joinUtterances, speechLocalesFor } from "./speech";

const OFFERED = ["de-AT", "de-CH", "de-DE", "en-AU", "en-GB", "en-US", "zh-CN", "zh-TW"];

it.each([
  ["de-CH", ["de-CH", "de-DE", "de-AT"]],
  ["en-DE", ["en-US", "en-AU", "en-GB"]],
  ["zh-Hant-TW", ["zh-TW", "zh-CN"]],
  ["pl-PL", []],
])("tries only the language of %s, its own country first", (tag, locales) => {
  expect(speechLocalesFor(tag, OFFERED)).toEqual(locales);
});

it.each([
  [["Buy milk.", " Call Mum.", ""], "Buy milk. Call Mum."],
  [["Buy milk", "Buy milk."], "Buy milk."],
  [["Buy milk.", "Buy milk, and eggs."], "Buy milk, and eggs."],
  [["Car", "Carpet"], "Car Carpet"],
  [[], ""],
])("joins %j", (utterances, text) => {
  expect(joinUtterances(utterances)).toBe(text);
});
