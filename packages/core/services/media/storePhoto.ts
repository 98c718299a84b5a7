import { PHOTO_SIDE, THUMBNAIL_SIDE } from "@packages/domain/attachment/photoSize";
import type { StoredPhoto } from "@packages/domain/attachment/storedPhoto";

import { refusal } from "../../lib/refusal";
import type { Core } from "../core";

const MIN_FREE_BYTES = 50 * 1024 * 1024;

export const isStorageLow = async ({ ports }: Core): Promise<boolean> =>
  (await ports.files.freeBytes()) < MIN_FREE_BYTES;

async function keepShrunk({ ports, media }: Core, uri: string, side: number, extension: string) {
  const image = await ports.photos.shrink(uri, side);
  if (image === "notAnImage") throw refusal("capture.notAnImage");
  const filePath = media.newPath(extension);
  await ports.files.adopt(image.uri, filePath);
  return { filePath, width: image.width, height: image.height };
}

export async function requirePhotoUri({ ports }: Core, filePath: string): Promise<string> {
  const uri = await ports.files.uriOf(filePath);
  if (!uri) throw refusal("common.photoMissing");
  return uri;
}

/** Keeps an upright, shrunken copy of an image and its thumbnail. */
export async function storePhoto(core: Core, uri: string): Promise<StoredPhoto> {
  if (await isStorageLow(core)) throw refusal("capture.storageLow");
  const kept = await keepShrunk(core, uri, PHOTO_SIDE, "jpg");
  const source = await requirePhotoUri(core, kept.filePath);
  const thumbnail = await keepShrunk(core, source, THUMBNAIL_SIDE, "thumb.jpg");
  // The camera's own copy is large, and may say where it was taken.
  await core.ports.files.discard(uri);
  return { ...kept, thumbnailPath: thumbnail.filePath };
}
