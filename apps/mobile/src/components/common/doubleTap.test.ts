import { describe, expect, it } from "vitest";

import { oncePerDoubleTap } from "./doubleTap";

let start = 0;

/** Each tap is on a control of its own, as when the first one's is replaced. Gives those that counted. */
function counted(...taps) {
  start += 10_000;
  const times = [];
  for (const { at, x = 40, isRepeatable, ...more } of taps) {
    const nativeEvent = { timestamp: start + at, pageX: x, pageY: 300, ...more };
    oncePerDoubleTap(() => times.push(at), isRepeatable)({ nativeEvent });
  }
  return times;
}

describe("a double tap", () => {
  it("counts once, though the finger slips", () => {
    expect(counted({ at: 0 }, { at: 180, x: 52 })).toEqual([0]);
  });

  it("does not hold up a steady run of taps in one place", () => {
    expect(counted({ at: 0 }, { at: 200 }, { at: 400 }, { at: 800 })).toEqual([0, 400, 800]);
  });

  it("is not two quick taps on neighbours", () => {
    expect(counted({ at: 0 }, { at: 120, x: 84 })).toEqual([0, 120]);
  });

  it("counts twice on a stepper, unless the stepper has only just appeared", () => {
    const step = (at) => ({ at, isRepeatable: true });
    expect(counted(step(0), step(120))).toEqual([0, 120]);
    expect(counted({ at: 0 }, step(120))).toEqual([0]);
  });

  it("is not a screen reader's or a keyboard's press", () => {
    expect(counted({ at: 0 }, { at: 50, pageX: undefined })).toEqual([0, 50]);
    expect(counted({ at: 0, detail: 0 }, { at: 50, detail: 0 })).toEqual([0, 50]);
  });
});
