import {
  JPEG_QUALITY,
  PHOTO_SIDE,
  type Size,
  shrunkTo,
} from "@packages/domain/attachment/photoSize";
import type { FoundText } from "@packages/domain/attachment/readingOrder";

import { findText } from "./findText";
import { drawnAt, openPhoto } from "./pixels";

export type EngineReading = { size: Size; found: FoundText[] };

/** For `npm run suggest`, which has no app around it: reads an image as the app would store it. */
export async function readPhotoFile(
  source: string,
  locale: string,
): Promise<EngineReading | "notAnImage"> {
  const photo = await openPhoto(source).catch(() => null);
  if (!photo) return "notAnImage";
  const size = shrunkTo(photo, PHOTO_SIDE);
  const { canvas } = drawnAt(photo, size);
  photo.close();
  const uri = URL.createObjectURL(
    await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY }),
  );
  const found = await findText({ uri, ...size }, locale).finally(() => URL.revokeObjectURL(uri));
  return { size, found };
}
