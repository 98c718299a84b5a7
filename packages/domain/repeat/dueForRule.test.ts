import { expect, it } from "vitest";

import { dueFromText, dueToText } from "../due/due";
import { dueForRule } from "./dueForRule";
import { onDates } from "./repeatRule";
import { slotAt } from "./seriesDates";

const THURSDAY = { date: "2027-01-07", time: "09:30" };
const every = (unit, more?) => ({ mode: "fixed", interval: 1, unit, ...more });
const on = (weekdays, interval = 1) => every("week", { weekdays, interval });
const thursday = (nth) => every("month", { weekdays: [4], nth: [nth] });

it.each([
  ["moves from the third Thursday to the last", "01-21", thursday(3), thursday(-1), [], "01-28"],
  ["moves from Tuesday back to Monday", "01-12", on([2]), on([1]), [], "01-11"],
  ["stays in its week", "01-19", on([2], 2), on([1], 2), [], "01-18"],
  ["doesn't move into the past", "01-08", on([5]), on([1]), [], "01-11"],
  ["stays when a day is added", "01-12", on([2]), on([1, 2]), [], "01-12"],
  ["stays when it is overdue", "01-05", on([2]), on([1]), [], "01-05"],
  ["stays when no rule gave it", "01-12", null, on([1]), [], "01-12"],
  ["goes to a list's next date", "01-05", on([2]), onDates(["2027-02-02"]), [], "02-02"],
  ["takes the next new time", "01-07T10:00", on([4]), on([4]), ["08:00", "20:00"], "01-07T20:00"],
])("the due date of an edited repeat %s", (_, date, before, rule, times, expected) => {
  const due = dueFromText(`2027-${date}`);
  const task = { due, repeatRule: before, repeatSlot: before && slotAt(due), successorId: null };
  expect(dueToText(dueForRule(task, rule, times, THURSDAY))).toBe(`2027-${expected}`);
});
