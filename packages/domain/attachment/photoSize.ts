export type Size = { width: number; height: number };

export const PHOTO_SIDE = 2048;
export const THUMBNAIL_SIDE = 320;
export const JPEG_QUALITY = 0.85;

// A phone's screen is at most this many times as tall as it is wide.
const SCREEN_SHAPE = 2.25;
const MAX_SCREENS = 6;

/** More than 1 for a long screenshot. */
export const screensIn = ({ width, height }: Size): number =>
  Math.min(Math.max(1, height / width / SCREEN_SHAPE), MAX_SCREENS);

/** The same shape in whole pixels, never enlarged. A long screenshot gets the side for each screenful. */
export function shrunkTo(size: Size, longestSide: number): Size {
  const { width, height } = size;
  const scale = Math.min(1, (longestSide * screensIn(size)) / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
