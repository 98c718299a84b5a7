import fc from "fast-check";
import { expect, it } from "vitest";

import { DAY_MS } from "../time/wallTime";
import { daysLeft, withRunDay } from "./deletedDays";

/** What is left of a task deleted on day 0, each time that the app runs with its clock on one of `days`. */
function countdown(days) {
  let runDays = [];
  return days.map((day) => {
    runDays = withRunDay(runDays, day * DAY_MS);
    return daysLeft(0, day * DAY_MS, runDays);
  });
}
const every = (step, length) => Array.from({ length }, (_, index) => index * step);

it("counts down whole days from 30", () => {
  expect(countdown([-0.001, 0.9, 1, 2.5])).toEqual([30, 30, 29, 28]);
  expect(countdown(every(1, 31)).at(-1)).toBe(0);
});

it("takes one week more when the app runs once a week", () => {
  expect(countdown(every(7, 7))).toEqual([30, 29, 22, 15, 8, 1, -6]);
});

it("gives all 30 days, and still ends, however far and long the clock is off", () => {
  const anyClock = fc.record({
    step: fc.integer({ min: 1, max: 9 }),
    from: fc.integer({ min: 1, max: 30 }),
    lasts: fc.integer({ min: 1, max: 200 }),
    offBy: fc.integer({ min: -400, max: 400 }),
  });
  fc.assert(
    fc.property(anyClock, ({ step, from, lasts, offBy }) => {
      const days = every(step, 300 / step);
      const left = countdown(
        days.map((day) => (day >= from && day < from + lasts ? day + offBy : day)),
      );
      expect(days[left.findIndex((count) => count <= 0)]).toBeGreaterThanOrEqual(30);
    }),
  );
});
