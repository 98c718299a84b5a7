import { expect, it } from "vitest";

import { onDates } from "../repeat/repeatRule";
import { readTypedItem } from "./readTypedItem";
import { dueOfItem } from "./templateSchema";
import { undatedRule } from "./undatedRule";

const context = { now: { date: "2027-01-08", time: "15:10" }, locale: "en-GB" };

it("reads a typed item's repeat, unless that names a date", () => {
  const rent = readTypedItem("Rent on the 1st of every month at 9am", context);
  expect(rent.title).toBe("Rent");
  expect(dueOfItem({ ...rent, offsetDays: 0 }, "2028-06-20")).toEqual({
    date: "2028-07-01",
    time: "09:00",
  });
  const dated = "Drops daily until 3 March";
  expect(readTypedItem(dated, context)).toEqual({ title: dated });
});

it("keeps a course's length in a template, and none of its dates", () => {
  const task = { due: { date: "2027-01-08", time: null }, repeatSlot: null, successorId: null };
  const daily = { mode: "fixed", interval: 1, unit: "day" };
  expect(undatedRule({ ...task, repeatRule: { ...daily, until: "2027-01-17" } })).toEqual({
    ...daily,
    count: 10,
  });
  expect(undatedRule({ ...task, repeatRule: onDates(["2027-01-08", "2027-02-01"]) })).toBeNull();
});

it("gives a repeat its time also where the item has no day", () => {
  const bins = { ...readTypedItem("Bins out every Tuesday 7pm", context), offsetDays: null };
  expect(dueOfItem(bins, "2027-01-08")).toEqual({ date: "2027-01-12", time: "19:00" });
});
