import { screensIn } from "@packages/domain/attachment/photoSize";
import type { Box } from "@packages/domain/attachment/recognizedLine";
import type { ViewStyle } from "react-native";

import type { Size } from "../../hooks/useSize";

const MARGIN = 0.08;

/** Places a view over a box, inside a parent that has the photo's size. */
export const boxStyle = ({ x, y, width, height }: Box): ViewStyle => ({
  position: "absolute",
  left: `${x * 100}%`,
  top: `${y * 100}%`,
  width: `${width * 100}%`,
  height: `${height * 100}%`,
});

function spanOf(starts: number[], ends: number[]) {
  if (starts.length === 0) return { centre: 0.5, length: 0 };
  const [start, end] = [Math.min(...starts), Math.max(...ends)];
  return { centre: (start + end) / 2, length: Math.min(1, end - start + MARGIN) };
}

function offsetFor(centre: number, length: number, frameLength: number): number {
  if (length <= frameLength) return (frameLength - length) / 2;
  return Math.min(0, Math.max(frameLength - length, frameLength / 2 - centre * length));
}

/** Where a photo lies in a frame: filling it if it can, with all of the boxes in view. */
export function frameAround(all: Box[], photo: Size, frame: Size) {
  // More than a screenful of a long screenshot would be a sliver.
  const boxes = all.filter(({ y }) => Math.abs(y - (all[0]?.y ?? 0)) <= 1 / screensIn(photo));
  const across = spanOf(
    boxes.map((box) => box.x),
    boxes.map((box) => box.x + box.width),
  );
  const down = spanOf(
    boxes.map((box) => box.y),
    boxes.map((box) => box.y + box.height),
  );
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
