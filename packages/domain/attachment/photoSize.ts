export type Size = { width: number; height: number };

export const PHOTO_SIDE = 2048;
export const THUMBNAIL_SIDE = 320;
export const JPEG_QUALITY = 0.85;

/** The same shape in whole pixels, never enlarged. */
export function shrunkTo({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
