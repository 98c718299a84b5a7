import { expect, it, vi } from "vitest";

import { atOnce, pausableFlatMap, withPauses } from "./pausable";

const NUMBERS = Array.from({ length: 50 }, (_, index) => index);
const doubleTheOdd = (number) => (number % 2 ? [number, number] : []);

it("gives the same result at once and with pauses", async () => {
  const expected = NUMBERS.flatMap(doubleTheOdd);
  expect(atOnce(pausableFlatMap(NUMBERS, doubleTheOdd))).toEqual(expected);
  expect(await withPauses(pausableFlatMap(NUMBERS, doubleTheOdd))).toEqual(expected);
});

it("lets other work in, which can stop it", async () => {
  const cleanUp = vi.fn();
  function* endless() {
    try {
      for (;;) yield;
    } finally {
      cleanUp();
    }
  }
  const work = endless();
  work.next();
  setImmediate(() => work.return());
  await withPauses(work);
  expect(cleanUp).toHaveBeenCalledOnce();
});
