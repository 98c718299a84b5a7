import { beforeEach, expect, it, vi } from "vitest";

import * as turns from "../../time/giveWay";
import { parseTable } from "./parseTable";

// Every turn is over at once, so the parser pauses after each row.
beforeEach(() => {
  vi.spyOn(turns, "isTurnOver").mockReturnValue(true);
});

it.each(["", "\n"])("loses no row to its pauses, in a file that ends with %j", async (end) => {
  expect((await parseTable(`Task,Notes\nBins,"Green\nand brown"\nRent,${end}`)).rows).toEqual([
    ["Bins", "Green\nand brown"],
    ["Rent", ""],
  ]);
  expect(turns.isTurnOver).toHaveBeenCalled();
});

it("names the line of a quote that never closes", async () => {
  const text = 'Task,Notes\nBins,"Green\nand brown"\n\nRent,"May\nTax,';
  expect(await parseTable(text)).toEqual({ fault: "quote", line: 5 });
});
