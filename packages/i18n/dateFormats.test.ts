import { expect, test } from "vitest";

import { createDateFormats } from "./dateFormats";
import { i18n } from "./translate";

test.each([
  ["en-US", true, ["00:30", "09:05", "12:30"]],
  ["en-US", false, ["12:30 AM", "9:05 AM", "12:30 PM"]],
  ["en-GB", false, ["12:30 am", "9:05 am", "12:30 pm"]],
  ["de-DE", true, ["00:30", "09:05", "12:30"]],
])("%s with the 24-hour clock %s writes midnight and noon as people do", (tag, is24, texts) => {
  const { time } = createDateFormats(tag, is24, i18n.t);
  expect(["00:30", "09:05", "12:30"].map((each) => time(each).replace(/\s/, " "))).toEqual(texts);
});

test.each([
  ["fr-FR", ["lundi 1er février", "1er févr. 2027", "11 févr.", "21 févr.", "février 2027"]],
  ["de-DE", ["Montag, 1. Februar", "1. Feb. 2027", "11. Feb.", "21. Feb.", "Februar 2027"]],
  ["en-US", ["Monday, February 1", "Feb 1, 2027", "Feb 11", "Feb 21", "February 2027"]],
])("%s writes the first of the month as people do", (tag, texts) => {
  const { date } = createDateFormats(tag, true, i18n.getFixedT(tag));
  expect([
    date("2027-02-01", "long"),
    date("2027-02-01", "withYear"),
    date("2027-02-11", "short"),
    date("2027-02-21", "short"),
    date("2027-02-01", "month"),
  ]).toEqual(texts);
});
