import { describe, expect, it } from "vitest";

import { dueFromText, dueToText } from "./due";
import { postponeOptions } from "./postponeOptions";

describe("postpone options", () => {
  it.each([
    [
      "count from a due time still ahead",
      "2027-01-07T16:00",
      "2027-01-07T09:30",
      ["2027-01-07T19:00", "2027-01-08T16:00", "2027-01-11T16:00"],
    ],
    [
      "count from now once it has passed",
      "2027-01-06T16:00",
      "2027-01-07T09:30",
      ["2027-01-07T12:30", "2027-01-08T16:00", "2027-01-11T16:00"],
    ],
    [
      "hide later today when it passes midnight",
      "2027-01-07",
      "2027-01-07T21:00",
      ["2027-01-08", "2027-01-11"],
    ],
    [
      "give the next Monday on a Monday",
      "2027-01-11",
      "2027-01-11T20:59",
      ["2027-01-11T23:59", "2027-01-12", "2027-01-18"],
    ],
    ["hide what is earlier", "2027-01-20", "2027-01-06T09:30", []],
    ["hide what is the same", "2027-01-07T16:00", "2027-01-06T09:30", ["2027-01-11T16:00"]],
  ])("%s", (_, due, now, expected) => {
    const options = postponeOptions(dueFromText(due), dueFromText(now));
    expect(options.map((option) => dueToText(option.due))).toEqual(expected);
  });
});
