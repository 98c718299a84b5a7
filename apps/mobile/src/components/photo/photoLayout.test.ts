import { boxAround } from "@packages/domain/markup/markShapes";
import fc from "fast-check";
import { expect, it } from "vitest";

import { frameAround } from "./photoLayout";

const photo = { width: 1500, height: 2000 };
const band = { width: 358, height: 192 };

function frameAroundStrokes(strokes) {
  const boxes = strokes.map((points) => boxAround({ kind: "stroke", points }, photo));
  return frameAround(boxes, photo, band);
}

it("keeps every mark in view when a photo is cropped", () => {
  const stroke = fc.array(fc.tuple(fc.nat(photo.width), fc.nat(photo.height)), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(stroke, { minLength: 1 }), (strokes) => {
      const { left, top, width } = frameAroundStrokes(strokes);
      const scale = width / photo.width;
      const isHidden = ([x, y]) =>
        Math.abs(left + x * scale - band.width / 2) > band.width / 2 + 0.01 ||
        Math.abs(top + y * scale - band.height / 2) > band.height / 2 + 0.01;
      expect(strokes.flat().filter(isHidden)).toEqual([]);
    }),
    { seed: 1 },
  );
});

it("still fills the frame when the marks are close together", () => {
  expect(frameAroundStrokes([[[200, 50]], [[900, 120]]])).toMatchObject({
    left: 0,
    top: 0,
    width: 358,
  });
});
