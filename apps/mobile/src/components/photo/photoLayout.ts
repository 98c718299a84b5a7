import { screensIn } from "@packages/domain/attachment/photoSize";
import type { Box } from "@packages/domain/attachment/recognizedLine";
import type { ViewStyle } from "react-native";

import type { Size } from "../../hooks/useSize";

const MARGIN = 0.08;
const MIDDLE = { centre: 0.5, length: 0 };

/** Places a view over a box, inside a parent that has the photo's size. */
export const boxStyle = ({ x, y, width, height }: Box): ViewStyle => ({
  position: "absolute",
  left: `${x * 100}%`,
  top: `${y * 100}%`,
  width: `${width * 100}%`,
  height: `${height * 100}%`,
});

/** The smallest box that holds them all. There must be at least one. */
export function enclosingBox(boxes: Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

const spanOf = (start: number, length: number) => ({
  centre: start + length / 2,
  length: Math.min(1, length + MARGIN),
});

function offsetFor(centre: number, length: number, frameLength: number): number {
  if (length <= frameLength) return (frameLength - length) / 2;
  return Math.min(0, Math.max(frameLength - length, frameLength / 2 - centre * length));
}

/** Where a photo lies in a frame: filling it if it can, with all of the boxes in view. */
export function frameAround(all: Box[], photo: Size, frame: Size) {
  // More than a screenful of a long screenshot would be a sliver.
  const boxes = all.filter(({ y }) => Math.abs(y - (all[0]?.y ?? 0)) <= 1 / screensIn(photo));
  const wanted = boxes.length > 0 ? enclosingBox(boxes) : undefined;
  const across = wanted ? spanOf(wanted.x, wanted.width) : MIDDLE;
  const down = wanted ? spanOf(wanted.y, wanted.height) : MIDDLE;
  const [byWidth, byHeight] = [frame.width / photo.width, frame.height / photo.height];
  const scale = Math.min(
    Math.max(byWidth, byHeight),
    byWidth / across.length,
    byHeight / down.length,
  );
  const [width, height] = [photo.width * scale, photo.height * scale];
  return {
    width,
    height,
    left: offsetFor(across.centre, width, frame.width),
    top: offsetFor(down.centre, height, frame.height),
  };
}

/** Fills the frame with the photo from `y` down, a fraction of its height. */
export function frameFromTop(y: number, photo: Size, frame: Size) {
  const filling = frameAround([], photo, frame);
  return {
    ...filling,
    top: Math.min(0, Math.max(frame.height - filling.height, (MARGIN / 2 - y) * filling.height)),
  };
}
