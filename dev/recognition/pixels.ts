import {
  type Outline,
  directionOf,
  lengthOf,
  thicknessOf,
} from "@packages/domain/attachment/lineOutline";
import type { Size } from "@packages/domain/attachment/photoSize";

// What both readers' models take.
const LINE_HEIGHT = 48;

export const openPhoto = async (uri: string): Promise<ImageBitmap> =>
  createImageBitmap(await (await fetch(uri)).blob());

function whiteSheet({ width, height }: Size) {
  const sheet = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!sheet) throw new Error("The browser gave no canvas");
  sheet.fillStyle = "white";
  sheet.fillRect(0, 0, width, height);
  sheet.imageSmoothingQuality = "medium";
  return sheet;
}

export type Sheet = ReturnType<typeof whiteSheet>;

export const pixelsOf = (sheet: Sheet): ImageData =>
  sheet.getImageData(0, 0, sheet.canvas.width, sheet.canvas.height);

export function drawnAt(photo: ImageBitmap, size: Size): Sheet {
  const sheet = whiteSheet(size);
  sheet.drawImage(photo, 0, 0, size.width, size.height);
  return sheet;
}

/** One line of the photo, cut out and laid straight. */
export function straightened(photo: ImageBitmap, outline: Outline): ImageData {
  const scale = LINE_HEIGHT / thicknessOf(outline);
  const sheet = whiteSheet({ width: Math.ceil(lengthOf(outline) * scale), height: LINE_HEIGHT });
  sheet.scale(scale, scale);
  sheet.rotate(-directionOf([outline]));
  sheet.drawImage(photo, -outline[0].x, -outline[0].y);
  return pixelsOf(sheet);
}
