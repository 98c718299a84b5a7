import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  extendMark,
  isSlip,
  keptInside,
  markAt,
  moveMark,
  photoPointAt,
  startMark,
} from "./drawing";
import { inkPathsOf, linesOf } from "./markShapes";
import { MARKS_MAX, marksFromJson, marksToJson } from "./markupSchema";

const photo = { width: 1500, height: 2000 };
const drawn = (kind, first, ...rest) =>
  rest.reduce(extendMark, startMark({ kind, color: "red", width: 10 }, first));

describe("stored marks", () => {
  it("come back as they were drawn", () => {
    const point = fc.tuple(fc.nat(1500), fc.nat(2000));
    const mark = fc
      .tuple(fc.constantFrom("stroke", "arrow", "rectangle"), fc.array(point, { minLength: 1 }))
      .map(([kind, points]) => drawn(kind, ...points));
    fc.assert(
      fc.property(
        fc.array(mark),
        (marks) => void expect(marksFromJson(marksToJson(marks))).toEqual(marks),
      ),
    );
  });

  const json = marksToJson([drawn("arrow", [1, 2], [300, 400])]);
  it.each([
    ["cut short", json.slice(0, -5)],
    ["from a newer app", json.replace('"version":1', '"version":2')],
    ["in an unknown colour", json.replace("red", "url(#x)")],
    ["with text for a number", json.replace("300", '"300"')],
  ])("are unreadable when %s", (_, damaged) => {
    expect(marksFromJson(damaged)).toBe("unreadable");
  });

  it("are refused past the limit", () => {
    expect(() => marksToJson(new Array(MARKS_MAX + 1).fill(drawn("stroke", [1, 1])))).toThrow(
      "markup.full",
    );
  });
});

describe("drawing", () => {
  it("finds the same pixel on a phone, on a tablet and zoomed in", () => {
    const phone = { photo, frame: { width: 300, height: 600 }, fit: 0.2, zoom: 1, x: 0, y: 0 };
    const tablet = { ...phone, frame: { width: 1200, height: 800 }, fit: 0.4 };
    expect(photoPointAt([60, 200], phone)).toEqual([300, 500]);
    expect(photoPointAt([420, 200], tablet)).toEqual([300, 500]);
    expect(photoPointAt([20, 80], { ...phone, zoom: 2, x: 50, y: -20 })).toEqual([300, 500]);
  });

  it("ignores a trembling finger", () => {
    expect(drawn("stroke", [50, 50], [51, 49], [50, 52], [80, 50]).points).toHaveLength(2);
  });

  it("keeps a dot, but not a tapped shape or a stroke beside the photo", () => {
    expect(isSlip(drawn("stroke", [50, 50]), photo)).toBe(false);
    expect(isSlip(drawn("arrow", [50, 50], [53, 52]), photo)).toBe(true);
    expect(
      isSlip(drawn("stroke", keptInside([50, -90], photo), keptInside([400, -20], photo)), photo),
    ).toBe(true);
  });

  it("keeps a later mark on top of an earlier one", () => {
    const red = drawn("stroke", [50, 50]);
    const paths = inkPathsOf([red, red, { ...red, color: "blue" }, red, { ...red, width: 5 }]);
    expect(paths.map(({ color, width }) => `${color} ${width}`)).toEqual([
      "red 10",
      "blue 10",
      "red 10",
      "red 5",
    ]);
  });

  it("puts an arrow's head where the finger lifts", () => {
    const [, [left, tip, right]] = linesOf(drawn("arrow", [0, 100], [500, 100]));
    expect([left, tip, right].flat().map(Math.round)).toEqual([448, 130, 500, 100, 448, 70]);
  });
});

describe("the eraser", () => {
  const box = drawn("rectangle", [900, 900], [100, 100]);
  const line = drawn("stroke", [0, 500], [300, 500]);

  it("takes the nearest ink, and not a box from within", () => {
    expect(markAt([box, line], [110, 470], 50)).toBe(box);
    expect(markAt([box, line], [140, 490], 50)).toBe(line);
    expect(markAt([box, line], [600, 600], 50)).toBeUndefined();
  });

  it("takes the upper of two that cross", () => {
    expect(markAt([box, line], [100, 502], 50)).toBe(line);
    expect(markAt([line, box], [102, 500], 50)).toBe(box);
  });
});

it("moves a mark with the finger, and keeps its shape at the photo's edge", () => {
  expect(moveMark(drawn("stroke", [10, 10], [50, 90]), [20, 20], [120, 25], photo)).toEqual(
    drawn("stroke", [110, 15], [150, 95]),
  );
  expect(moveMark(drawn("arrow", [300, 100], [100, 300]), [0, 0], [-900, 9000], photo)).toEqual(
    drawn("arrow", [200, 1800], [0, 2000]),
  );
});
