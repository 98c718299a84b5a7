import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { taskDraftSchema } from "../task/taskSchema";
import { eventDue, eventTimes } from "./eventTimes";
import { afterSending, mergeValues, syncedAs } from "./mergeValues";
import { FIELDS, dueIn, readValues } from "./syncValues";

const zone = "Europe/Berlin";
const due = fc.record(
  {
    date: fc.constantFrom("2027-03-28", "2027-10-31"),
    time: fc.constantFrom(null, "00:00", "10:00"),
  },
  { noNullPrototype: true },
);
const values = fc.record({
  title: fc.constantFrom("A", "B", "C"),
  notes: fc.constantFrom("", "x", "y"),
  due: fc.option(due),
  isDone: fc.boolean(),
});
const sides = fc.record({
  synced: values.map((last) => syncedAs(last, last, zone)),
  app: fc.record({ values, editedAt: fc.nat(2) }),
  system: fc.record({ values, editedAt: fc.option(fc.nat(2)) }),
  origin: fc.constantFrom("app", "system"),
  zone: fc.constant(zone),
});

function apply(before) {
  const { toApp, synced } = mergeValues(before);
  const system = { ...before.system, values: { ...before.system.values, ...synced.sending } };
  const app = { ...before.app, values: { ...before.app.values, ...toApp } };
  return { ...before, app, system, synced: afterSending(synced, synced.sending, system.values) };
}

describe("a merge", () => {
  it("leaves the sides equal, and the next one has nothing to write", () =>
    fc.assert(
      fc.property(sides, fc.boolean(), (before, isFirst) => {
        const after = apply(isFirst ? { ...before, synced: null } : before);
        expect(after.app.values).toEqual(after.system.values);
        expect(apply(after)).toEqual(after);
      }),
    ));

  it("keeps every change that only one side made", () =>
    fc.assert(
      fc.property(sides, (before) => {
        const after = apply(before);
        for (const field of FIELDS) {
          const isUnchanged = (side) =>
            JSON.stringify(side.values[field]) === JSON.stringify(before.synced.app[field]);
          if (isUnchanged(before.app))
            expect(after.app.values[field]).toEqual(before.system.values[field]);
          if (isUnchanged(before.system))
            expect(after.app.values[field]).toEqual(before.app.values[field]);
        }
      }),
    ));

  const titled = (title) => ({ title, notes: "", due: null, isDone: false });

  it.each([
    [2, "app", "system"],
    [0, "system", "app"],
    [1, "app", "app"],
    [1, "system", "system"],
    [null, "app", "app"],
    [null, "system", "system"],
  ])(
    "of an app edit at 1 and a system edit at %s, made first in the %s, goes to the %s",
    (editedAt, origin, winner) => {
      const after = apply({
        synced: syncedAs(titled("old"), titled("old"), zone),
        app: { values: titled("app"), editedAt: 1 },
        system: { values: titled("system"), editedAt },
        origin,
        zone,
      });
      expect(after.app.values.title).toBe(winner);
    },
  );
});

it("any text from the system makes a valid task, unchanged by saving", () =>
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 400, size: "max" }), (text) => {
      const { title, notes } = readValues(
        { title: text, notes: text, due: null, isDone: false },
        zone,
      );
      expect(taskDraftSchema.parse({ title, notes })).toMatchObject({ title, notes });
    }),
  ));

it("an event is read back on the day and time for which it was written", () => {
  const clocks = fc.record({
    system: fc.constantFrom("ios", "android"),
    zone: fc.constantFrom(zone, "America/Los_Angeles", "Pacific/Auckland"),
  });
  fc.assert(
    fc.property(due, clocks, (written, clock) => {
      const { start, isAllDay } = eventTimes(written, clock);
      expect(dueIn(eventDue(start, isAllDay, clock), clock.zone)).toEqual(written);
    }),
  );
});

it("a three-day event that moves across a clock change still lasts three days", () => {
  const before = {
    start: Date.parse("2027-03-01T00:00+01:00"),
    end: Date.parse("2027-03-03T23:59:59+01:00"),
    isAllDay: true,
  };
  const { end } = eventTimes({ date: "2027-03-27", time: null }, { system: "ios", zone }, before);
  expect(end).toBe(Date.parse("2027-03-29T23:59:59+02:00"));
});
