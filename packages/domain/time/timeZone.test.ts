import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { instantOf, momentAt, nextMidnight } from "./timeZone";

const ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "Pacific/Auckland",
  "Asia/Kolkata",
  "Australia/Lord_Howe",
];

describe("wall times in a zone", () => {
  it.each([
    ["an ordinary time", "Asia/Kolkata", "2027-08-10", "08:00", "2027-08-10T02:30Z"],
    [
      "a skipped time, moved by the gap",
      "Europe/Berlin",
      "2027-03-28",
      "02:30",
      "2027-03-28T01:30Z",
    ],
    ["a skipped half hour", "Australia/Lord_Howe", "2027-10-03", "02:15", "2027-10-02T15:45Z"],
    ["the first of a doubled time", "America/New_York", "2027-11-07", "01:30", "2027-11-07T05:30Z"],
    ["a time just after a change", "Pacific/Auckland", "2027-04-04", "08:00", "2027-04-03T20:00Z"],
  ])("finds %s", (_, zone, date, time, expected) => {
    expect(instantOf({ date, time }, zone)).toBe(Date.parse(expected));
  });

  it("shows every instant as Intl does, and finds that wall time again", () => {
    const minutes = fc.integer({ min: 29_000_000, max: 32_000_000 });
    fc.assert(
      fc.property(minutes, fc.constantFrom(...ZONES), (minute, timeZone) => {
        const { date, time } = momentAt(minute * 60_000, timeZone);
        expect(`${date} ${time}:00`).toBe(
          new Date(minute * 60_000).toLocaleString("sv", { timeZone }),
        );
        expect(momentAt(instantOf({ date, time }, timeZone), timeZone)).toMatchObject({
          date,
          time,
        });
      }),
    );
  });

  it("ends a 23-hour day at its own midnight", () => {
    const now = momentAt(Date.parse("2027-03-27T23:00Z"), "Europe/Berlin");
    expect(nextMidnight(now)).toBe(Date.parse("2027-03-28T22:00Z"));
  });
});
