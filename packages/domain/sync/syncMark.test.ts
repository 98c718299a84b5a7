import fc from "fast-check";
import { expect, it } from "vitest";

import { dueFromText } from "../due/due";
import { readAppLink } from "../incoming/appLink";
import { REPEAT_MODES, REPEAT_UNITS, repeatRuleSchema } from "../repeat/repeatRule";
import { slotAt } from "../repeat/seriesDates";
import { readRepeatCode, repeatCode } from "./repeatCode";
import { stampOf } from "./stamp";
import { patchedNotes, splitSyncMark, syncMarkText, withSyncMark } from "./syncMark";

const due = dueFromText("2027-02-28");
const stamp = stampOf({ title: "Rent", notes: "", due, isDone: false }, Date.parse("2027-01-07"));

const repeats = fc.record({
  repeatRule: fc
    .record({
      mode: fc.constantFrom(...REPEAT_MODES),
      interval: fc.integer({ min: 1, max: 365 }),
      unit: fc.constantFrom(...REPEAT_UNITS),
      weekdays: fc.array(fc.nat(6)),
      nth: fc.subarray([1, 4, -1]),
      monthDays: fc.subarray([1, 15, 31]),
      dates: fc.oneof(fc.constant([]), fc.subarray(["2027-01-05", "2027-01-12", "2031-12-01"])),
      times: fc.subarray(["00:00", "08:30", "20:00"]),
      until: fc.constantFrom(undefined, "2028-02-29"),
      count: fc.constantFrom(undefined, 1, 1000),
    })
    .map((rule) => repeatRuleSchema.parse(rule)),
  repeatSlot: fc.constantFrom(
    slotAt(due),
    { ...due, anchorDay: 31 },
    { ...slotAt(due), passed: 12 },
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
        expect(splitSyncMark(withSyncMark(notes, mark))).toEqual({ notes, mark });
        expect(readAppLink(syncMarkText(mark))).toMatchObject({
          kind: "task",
          taskId: mark.taskId,
        });
      },
    ),
  ));

const taskId = "0194f1c2-7a3b-7c4d-8e5f-0a1b2c3d4e5f";
const mark = { taskId, stamp, repeat: "1wf", isDone: false };

it("a mark is written as the first release wrote it, since people's calendars hold those", () => {
  expect(syncMarkText(mark)).toBe(
    "shuttertick://task/0194f1c2-7a3b-7c4d-8e5f-0a1b2c3d4e5f?sync=v1-1wf.0myksutc0sp89c4lei3h0sbr",
  );
  expect(syncMarkText({ ...mark, repeat: "", isDone: true })).toBe(
    "shuttertick://task/0194f1c2-7a3b-7c4d-8e5f-0a1b2c3d4e5f?sync=v1-done.0myksutc0sp89c4lei3h0hen",
  );
});

it("a mark that is cut off or has a wrong character names its task, and says nothing else", () =>
  fc.assert(
    fc.property(marks, fc.nat(), fc.boolean(), (whole, offset, isCut) => {
      const [link, data] = syncMarkText(whole).split("=");
      const at = offset % data.length;
      const rest = isCut ? "" : (data[at] === "7" ? "8" : "7") + data.slice(at + 1);
      const text = `${link}=${data.slice(0, at)}${rest}`;
      expect(splitSyncMark(text).mark).toEqual({ ...whole, stamp: "", repeat: "", isDone: false });
      expect(patchedNotes(text, { notes: "Cash", isDone: true })).toBe(`Cash\n\n${text}`);
    }),
  ));

it.each([
  ["Cash\n\n@2 keys", "Cash\n\n2 keys"],
  ["Cash\n\n@ and keys", "Cash\n\nand keys"],
  ["Cash\n\n@\nKeys", "Cash\nKeys"],
  ["@\nKeys", "Keys"],
])("what is typed after a mark is a note, and a tick leaves it in place: %j", (typed, notes) => {
  const [open, done] = [false, true].map((isDone) =>
    typed.replace("@", syncMarkText({ ...mark, isDone })),
  );
  expect(splitSyncMark(open)).toEqual({ notes, mark });
  expect(patchedNotes(open, { isDone: true })).toBe(done);
});

it("a link to a task that someone pasted is no mark", () => {
  const notes = `See shuttertick://task/${crypto.randomUUID()}`;
  expect(splitSyncMark(notes)).toEqual({ notes, mark: null });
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
