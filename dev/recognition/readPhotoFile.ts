import { JPEG_QUALITY, PHOTO_SIDE, shrunkTo } from "@packages/domain/attachment/photoSize";
import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";

import { devRecognizer } from "./devRecognizer";
import { drawnAt, openPhoto } from "./pixels";

/** For `npm run suggest`, which has no app around it: reads an image as the app would store it. */
export async function readPhotoFile(
  source: string,
  locale: string,
): Promise<RecognizedLine[] | "notAnImage"> {
  const photo = await openPhoto(source).catch(() => null);
  if (!photo) return "notAnImage";
  const size = shrunkTo(photo, PHOTO_SIDE);
  const { canvas } = drawnAt(photo, size);
  photo.close();
  const uri = URL.createObjectURL(
    await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY }),
  );
  return devRecognizer.recognize({ uri, ...size }, locale).finally(() => URL.revokeObjectURL(uri));
}
