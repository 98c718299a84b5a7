import {
  type Outline,
  directionOf,
  lengthOf,
  thicknessOf,
} from "@packages/domain/attachment/lineOutline";
import type { Size } from "@packages/domain/attachment/photoSize";
import type { Piece } from "@packages/domain/attachment/readInPieces";

// What both readers' models take.
const LINE_HEIGHT = 48;
// Wider than a letter, and narrower than the edge of a shadow.
const LIGHT_PATCH = 48;
const PAPER = 200;
// Keeps the grain of dark areas from being blown up.
const NOISE = 16;

export async function openPhoto(uri: string, piece?: Piece): Promise<ImageBitmap> {
  const whole = await createImageBitmap(await (await fetch(uri)).blob());
  if (!piece) return whole;
  return createImageBitmap(whole, 0, piece.top, whole.width, piece.height).finally(() =>
    whole.close(),
  );
}

function whiteSheet({ width, height }: Size) {
  const sheet = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!sheet) throw new Error("The browser gave no canvas");
  sheet.fillStyle = "white";
  sheet.fillRect(0, 0, width, height);
  sheet.imageSmoothingQuality = "medium";
  return sheet;
}

type Sheet = ReturnType<typeof whiteSheet>;

const pixelsOf = (sheet: Sheet): ImageData =>
  sheet.getImageData(0, 0, sheet.canvas.width, sheet.canvas.height);

export function drawnAt(photo: CanvasImageSource, size: Size): Sheet {
  const sheet = whiteSheet(size);
  sheet.drawImage(photo, 0, 0, size.width, size.height);
  return sheet;
}

/** Divides each pixel by the brightness around it, so that paper in a shadow is like paper beside it. */
export function evenlyLit(sheet: Sheet): ImageData {
  const { width, height } = sheet.canvas;
  const patches = {
    width: Math.ceil(width / LIGHT_PATCH),
    height: Math.ceil(height / LIGHT_PATCH),
  };
  const light = pixelsOf(drawnAt(drawnAt(sheet.canvas, patches).canvas, sheet.canvas)).data;
  const image = pixelsOf(sheet);
  const { data } = image;
  for (let at = 0; at < data.length; at++)
    if (at % 4 < 3) data[at] = (PAPER * ((data[at] ?? 0) + NOISE)) / ((light[at] ?? 0) + NOISE);
  return image;
}

/** One line of the photo, cut out and laid straight. */
export function straightened(photo: ImageBitmap, outline: Outline): ImageData {
  const scale = LINE_HEIGHT / thicknessOf(outline);
  const sheet = whiteSheet({ width: Math.ceil(lengthOf(outline) * scale), height: LINE_HEIGHT });
  sheet.scale(scale, scale);
  sheet.rotate(-directionOf([outline]));
  sheet.drawImage(photo, -outline[0].x, -outline[0].y);
  return evenlyLit(sheet);
}
