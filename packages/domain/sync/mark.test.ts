import fc from "fast-check";
import { expect, it } from "vitest";

import { readAppLink } from "../incoming/appLink";
import { REPEAT_MODES, REPEAT_UNITS, repeatRuleSchema } from "../repeat/repeatRule";
import { slotAt } from "../repeat/seriesDates";
import { dueFromText } from "../task/due";
import { markText, splitMark, withMark } from "./mark";
import { readRepeatCode, repeatCode } from "./repeatCode";
import { stampOf } from "./stamp";

const due = dueFromText("2027-02-28");
const stamp = stampOf({ title: "Rent", notes: "", due, isDone: false }, Date.parse("2027-01-07"));

const repeats = fc.record({
  repeatRule: fc
    .record({
      mode: fc.constantFrom(...REPEAT_MODES),
      interval: fc.integer({ min: 1, max: 365 }),
      unit: fc.constantFrom(...REPEAT_UNITS),
      weekdays: fc.array(fc.nat(6)),
    })
    .map((rule) => repeatRuleSchema.parse(rule)),
  repeatSlot: fc.constantFrom(
    slotAt(due),
    { ...due, anchorDay: 31 },
    slotAt(dueFromText("2027-02-01T09:30")),
  ),
});

const marks = fc.record({
  taskId: fc.uuid({ version: 4 }),
  stamp: fc.constant(stamp),
  repeat: fc.oneof(
    fc.constant(""),
    repeats.map((repeat) => repeatCode(repeat, due)),
  ),
  isDone: fc.boolean(),
});

it("a mark comes off the notes without a trace, and is a link to its task", () =>
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom("a", " ", "\n", "<br>") }),
      marks,
      (notes, mark) => {
        expect(splitMark(withMark(notes, mark))).toEqual({ notes, mark });
        expect(readAppLink(markText(mark))).toMatchObject({ kind: "task", taskId: mark.taskId });
      },
    ),
  ));

it("a link to a task that someone pasted is no mark", () => {
  const notes = `See shuttertick://task/${crypto.randomUUID()}`;
  expect(splitMark(notes)).toEqual({ notes, mark: null });
});

it("a repeat is read back with its rule and its rhythm", () =>
  fc.assert(
    fc.property(repeats, (repeat) => {
      expect(readRepeatCode(repeatCode(repeat, due), due)).toEqual(repeat);
    }),
  ));

it.each(["", "0df", "999df", "1xf", "1wf9"])("the code %j is no repeat", (code) => {
  expect(readRepeatCode(code, due)).toBeNull();
});
