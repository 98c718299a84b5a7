import fc from "fast-check";
import { expect, it } from "vitest";

import { dueFromText, dueToText } from "../due/due";
import { addDays, addToDate, daysBetween, startOfWeek, weekdayOf } from "../time/wallTime";
import { catchUpSlot, comingOccurrences, successorSlot } from "./occurrences";
import { REPEAT_UNITS } from "./repeatRule";
import { slotAt } from "./seriesDates";

const series = (due, rule) => ({
  due: dueFromText(due),
  repeatRule: { mode: "fixed", interval: 1, ...rule },
  repeatSlot: slotAt(dueFromText(due)),
  successorId: null,
});
const datesOf = (dues) => dues.map(({ date }) => date);
const anyDate = fc.integer({ min: 0, max: 1500 }).map((days) => addDays("2027-01-01", days));

function successors(task, count) {
  if (count === 0) return [];
  const slot = successorSlot(task, task.due.date);
  return [slot.date, ...successors({ ...task, due: slot, repeatSlot: slot }, count - 1)];
}

it.each([
  ["2027-01-31", "month", ["2027-02-28", "2027-03-31", "2027-04-30", "2027-05-31"]],
  ["2027-12-30", "month", ["2028-01-30", "2028-02-29", "2028-03-30", "2028-04-30"]],
  ["2028-02-29", "year", ["2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]],
])("keeps the anchor day from %s, every %s", (due, unit, dates) => {
  expect(successors(series(due, { unit }), 4)).toEqual(dates);
});

it("never drifts: the nth successor is the start plus n intervals", () => {
  const rules = fc.record({
    unit: fc.constantFrom(...REPEAT_UNITS),
    interval: fc.integer({ min: 1, max: 365 }),
  });
  fc.assert(
    fc.property(anyDate, rules, (start, rule) => {
      const expected = [1, 2, 3, 4, 5].map((n) => addToDate(start, n * rule.interval, rule.unit));
      const task = series(start, rule);
      expect(successors(task, 5)).toEqual(expected);
      expect(datesOf(comingOccurrences(task, expected[2], expected[4]))).toEqual(expected.slice(2));
    }),
    { numRuns: 500 },
  );
});

it("gives the chosen weekdays of every nth week", () => {
  const weekdaySets = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  fc.assert(
    fc.property(
      anyDate,
      weekdaySets,
      fc.integer({ min: 1, max: 5 }),
      (start, weekdays, interval) => {
        const expected = Array.from({ length: 80 }, (_, day) => addDays(start, day + 1))
          .filter((date) => weekdays.includes(weekdayOf(date)))
          .filter(
            (date) =>
              daysBetween(startOfWeek(start, 1), startOfWeek(date, 1)) % (7 * interval) === 0,
          );
        const task = series(start, { unit: "week", interval, weekdays });
        expect(datesOf(comingOccurrences(task, start, addDays(start, 80)))).toEqual(expected);
      },
    ),
  );
});

it.each([
  ["2027-01-01T08:00", "2027-01-08T08:00"],
  ["2027-01-01T18:00", "2027-01-07T18:00"],
  ["2027-01-01", "2027-01-07"],
])("catches a daily repeat from %s up to %s", (due, expected) => {
  const now = { date: "2027-01-07", time: "09:30" };
  expect(dueToText(catchUpSlot(series(due, { unit: "day" }), now))).toBe(expected);
});

it("ends a series at the end of the calendar", () => {
  expect(
    successorSlot(series("9900-01-01", { unit: "year", interval: 365 }), "2027-01-01"),
  ).toBeNull();
});
