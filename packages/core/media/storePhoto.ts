import { PHOTO_SIDE, THUMBNAIL_SIDE } from "@packages/domain/attachment/photoSize";

import type { Core } from "../core";
import { refusal } from "../refusal";

const MIN_FREE_BYTES = 50 * 1024 * 1024;

/** Spread it into an attachment draft. */
export type StoredPhoto = {
  filePath: string;
  thumbnailPath: string;
  width: number;
  height: number;
};

export const isStorageLow = async ({ ports }: Core): Promise<boolean> =>
  (await ports.files.freeBytes()) < MIN_FREE_BYTES;

/** Keeps an upright, shrunken copy of an image and its thumbnail. */
export async function storePhoto(core: Core, uri: string): Promise<StoredPhoto> {
  if (await isStorageLow(core)) throw refusal("capture.storageLow");
  const { photos, files } = core.ports;
  const shrink = async (source: string, side: number) => {
    const image = await photos.shrink(source, side);
    if (image === "notAnImage") throw refusal("capture.notAnImage");
    return image;
  };

  const photo = await shrink(uri, PHOTO_SIDE);
  const thumbnail = await shrink(photo.uri, THUMBNAIL_SIDE);
  const filePath = core.media.newPath("jpg");
  const thumbnailPath = core.media.newPath("thumb.jpg");
  await Promise.all([files.adopt(photo.uri, filePath), files.adopt(thumbnail.uri, thumbnailPath)]);
  // The camera's own copy is large, and may say where it was taken.
  await files.discard(uri);
  return { filePath, thumbnailPath, width: photo.width, height: photo.height };
}
