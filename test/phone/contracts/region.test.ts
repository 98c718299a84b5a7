import { expect } from "vitest";

import { contract } from "./contract";

contract(
  "the region has a tag, a kind of clock, and a first weekday counted from Sunday",
  async ({ region }) => {
    expect(region()).toEqual({ tag: "en-GB", uses24Hours: true, firstWeekday: 1 });
  },
);
