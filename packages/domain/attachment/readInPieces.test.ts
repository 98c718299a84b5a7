import fc from "fast-check";
import { expect, it } from "vitest";

import { PHOTO_SIDE, shrunkTo } from "./photoSize";
import { readInPieces } from "./readInPieces";

const lineAt = (text, top, bottom) => ({
  text,
  corners: [
    { x: 40, y: top },
    { x: 800, y: top },
    { x: 800, y: bottom },
    { x: 40, y: bottom },
  ],
});

it("finds every line of a long screenshot once and whole, wherever the cuts fall", () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1000, max: 12_000 }),
      fc.integer({ min: 20, max: 120 }),
      fc.infiniteStream(fc.integer({ min: -4, max: 4 })),
      async (height, lineHeight, errors) => {
        const pitch = Math.ceil(lineHeight * 1.3);
        const tops = Array.from({ length: height / pitch }, (_, row) => row * pitch);
        const found = await readInPieces(height, async (piece = { top: 0, height }) => {
          expect(piece.height).toBeLessThanOrEqual(Math.min(PHOTO_SIDE, height - piece.top));
          const error = errors.next().value;
          return tops.flatMap((top) => {
            const from = Math.max(top - piece.top, 0);
            const to = Math.min(top + lineHeight - piece.top, piece.height);
            const text = to - from === lineHeight ? String(top) : "cut";
            return to > from ? lineAt(text, from + error, to + error) : [];
          });
        });
        expect(found.map(({ text }) => text)).toEqual(tops.map(String));
        expect(found.filter(({ text, corners }) => Math.abs(corners[0].y - text) > 4)).toEqual([]);
      },
    ),
  ));

it.each([
  ["a long screenshot keeps a legible width", [1080, 9000], [910, 7585]],
  ["an endless one gives up width at last", [1080, 27_000], [492, 12_288]],
  ["one screenful is a photo like any other", [1080, 2400], [922, 2048]],
  ["so is a panorama", [9000, 1080], [2048, 246]],
])("%s", (_, [width, height], stored) =>
  expect(Object.values(shrunkTo({ width, height }, PHOTO_SIDE))).toEqual(stored),
);
