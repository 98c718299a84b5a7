import { afterEach, expect, it, vi } from "vitest";

afterEach(() => vi.restoreAllMocks());

it("lets other work run between slow items, and keeps their order", async () => {
  // A copy of its own, since it remembers a time from the clock below.
  const { mapInTurns } = await import("./giveWay?own");
  let now = 0;
  vi.spyOn(performance, "now").mockImplementation(() => now);
  const log = [];

  const results = await mapInTurns([1, 2, 3], (item) => {
    if (item === 1) setImmediate(() => log.push("tap"));
    now += 20;
    log.push(item);
    return item * 2;
  });

  expect(log).toEqual([1, "tap", 2, 3]);
  expect(results).toEqual([2, 4, 6]);
});
