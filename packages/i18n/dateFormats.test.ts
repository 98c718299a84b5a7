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
