import { expect, it } from "vitest";

import { nextOccurrences } from "../../repeat/occurrences";
import { readTypedTask } from "../readTypedTask";

it.each(["07:00", "09:30", "15:00", "21:00"])(
  "a week's course that is typed at %s has all 21 doses",
  (time) => {
    const context = { now: { date: "2027-01-07", time }, locale: "en-GB" };
    const { due, repeat } = readTypedTask("Tablets daily at 8am, 2pm and 8pm for 7 days", context);
    const series = { due, repeatRule: repeat.repeatRule, repeatSlot: null, successorId: null };
    expect([due, ...nextOccurrences(series, 100)]).toHaveLength(21);
  },
);
