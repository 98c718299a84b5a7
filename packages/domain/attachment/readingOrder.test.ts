import fc from "fast-check";
import { expect, test } from "vitest";

import { inReadingOrder } from "./readingOrder";

const PHOTO = { width: 2000, height: 1000 };

const written = (text, x, y, width) => ({
  text,
  corners: [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + 30 },
    { x, y: y + 30 },
  ],
});

const BILL = [
  written("Your", 100, 100, 80),
  written("bill", 195, 104, 70),
  written("Amount", 100, 140, 120),
  written("£84.20", 800, 138, 100),
  written("Due", 100, 175, 60),
  written("21 January", 740, 177, 160),
];

test("a page is read row by row, however it is turned and in whatever order it was found", () => {
  const found = fc.shuffledSubarray(BILL, { minLength: BILL.length });
  fc.assert(
    fc.property(found, fc.integer({ min: 0, max: 359 }), (pieces, degrees) => {
      const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
      const turned = pieces.map(({ text, corners }) => ({
        text,
        corners: corners.map(({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos })),
      }));
      expect(inReadingOrder(turned, PHOTO).map(({ text }) => text)).toEqual([
        "Your bill",
        "Amount",
        "£84.20",
        "Due",
        "21 January",
      ]);
    }),
  );
});

test("boxes are fractions of the photo and end at its edge, and blank lines are dropped", () => {
  expect(
    inReadingOrder([written(" ", 0, 0, 50), written("Call Sam", 1800, 500, 300)], PHOTO),
  ).toEqual([{ text: "Call Sam", box: { x: 0.9, y: 0.5, width: 0.1, height: 0.03 } }]);
  expect(inReadingOrder([], PHOTO)).toEqual([]);
});
