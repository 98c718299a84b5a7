import { JPEG_QUALITY, screensIn, shrunkTo } from "@packages/domain/attachment/photoSize";
import type { Photos } from "@packages/platform/photos";
import { Image } from "expo-image";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

// The picker's errors for a file that it cannot decode, on the web, iOS and Android.
const UNREADABLE = /unsupported file type|failed to read|cannot handle/i;

// expo-image shrinks while it decodes. The manipulator alone takes 200 MB for 50 megapixels.
async function load(uri: string, side: number) {
  const source = await Image.loadAsync(uri, { maxWidth: side, maxHeight: side });
  const maxHeight = Math.round(side * screensIn(source));
  if (maxHeight === side) return source;
  source.release();
  return Image.loadAsync(uri, { maxWidth: side, maxHeight });
}

async function decode(uri: string, longestSide: number): Promise<ImageRef> {
  const source = await load(uri, longestSide);
  const size = shrunkTo(source, longestSide);
  const context = ImageManipulator.manipulate(source);
  try {
    if (size.width < source.width || size.height < source.height) context.resize(size);
    return await context.renderAsync();
  } finally {
    // The garbage collector doesn't see how large decoded pixels are.
    context.release();
    source.release();
  }
}

export const createPhotos = (): Photos => ({
  // The system's picker needs no permission.
  async pickFromGallery(limit) {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      });
      if (!assets?.length) return "cancelled";
      if (assets.some(({ type }) => type === "video")) return "notAnImage";
      return assets.map(({ uri }) => ({ uri }));
    } catch (error) {
      if (error instanceof Error && UNREADABLE.test(error.message)) return "notAnImage";
      throw error;
    }
  },

  // Decoding turns the pixels upright, and encoding writes none of the source's metadata.
  async shrink(uri, longestSide) {
    const image = await decode(uri, longestSide).catch(() => null);
    if (!image) return "notAnImage";
    try {
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      image.release();
      // The loader keeps a copy of what it read, which would outlive the task.
      await Image.clearDiskCache();
    }
  },
});
