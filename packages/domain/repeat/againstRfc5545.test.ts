import fc from "fast-check";
import { RRule } from "rrule";
import { expect, it } from "vitest";

import { dueToText } from "../due/due";
import { addDays } from "../time/wallTime";
import { comingOccurrences, dueOfSlot, nextOccurrences, successorSlot } from "./occurrences";
import { LAST_DAY, NTH_WEEKS, REPEAT_UNITS, repeatRuleSchema } from "./repeatRule";
import { firstDue, slotFor } from "./seriesDates";

const COMPARED = 30;
const DAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const dayIn = (min, max) => fc.integer({ min, max }).map((days) => addDays("2027-01-01", days));
// The RFC leaves out a month that lacks the day, where we take its last. Other tests cover that.
const starts = dayIn(0, 800).filter((date) => date.slice(8) <= "28");
const rules = fc
  .record({
    mode: fc.constant("fixed"),
    unit: fc.constantFrom(...REPEAT_UNITS, "month"),
    interval: fc.integer({ min: 1, max: 14 }),
    weekdays: optional(fc.array(fc.nat(6), { maxLength: 3 })),
    nth: optional(fc.subarray([...NTH_WEEKS])),
    monthDays: optional(fc.subarray([1, 15, 28, LAST_DAY])),
    times: optional(fc.subarray(["00:30", "08:30", "14:30", "23:30"])),
    until: optional(dayIn(900, 1200)),
    count: optional(fc.integer({ min: 1, max: 40 })),
  })
  .map((rule) => repeatRuleSchema.parse(rule));

function byTheRfc({ unit, interval, weekdays, nth, monthDays, times, until, count }, first) {
  const days = weekdays?.map((day) => RRule[DAY_CODES[day]]);
  return new RRule({
    dtstart: new Date(`${dueToText(first)}Z`),
    freq: { day: RRule.DAILY, week: RRule.WEEKLY, month: RRule.MONTHLY, year: RRule.YEARLY }[unit],
    interval,
    byweekday: nth ? days.flatMap((day) => nth.map((n) => day.nth(n))) : days,
    bymonthday: monthDays?.map((day) => (day === LAST_DAY ? -1 : day)),
    byhour: times?.map((time) => Number(time.slice(0, 2))),
    until: until && new Date(`${until}T23:59Z`),
    count,
  })
    .all((_, index) => index < COMPARED)
    .map((date) => date.toISOString().slice(0, 16));
}

it("gives the dates of an independent RFC 5545 library: ahead, tick by tick, and from any day", () => {
  fc.assert(
    fc.property(rules, starts, fc.nat(), (repeatRule, date, pick) => {
      const due = firstDue(repeatRule, { date, time: "08:30" });
      const expected = byTheRfc(repeatRule, due);
      const task = { due, repeatRule, repeatSlot: slotFor(repeatRule, due), successorId: null };
      expect([due, ...nextOccurrences(task, COMPARED - 1)].map(dueToText)).toEqual(expected);

      const ticked = [];
      for (let slot = task.repeatSlot; slot && ticked.length < COMPARED;) {
        ticked.push(dueToText(slot));
        slot = successorSlot({ due: dueOfSlot(slot), repeatRule, repeatSlot: slot }, slot.date);
      }
      expect(ticked).toEqual(expected);

      const from = expected[pick % expected.length].slice(0, 10);
      const rest = expected.slice(1).filter((each) => each >= from);
      const coming = comingOccurrences(task, from, expected.at(-1).slice(0, 10));
      expect(coming.map(dueToText).slice(0, rest.length)).toEqual(rest);
    }),
    { numRuns: 500 },
  );
});
