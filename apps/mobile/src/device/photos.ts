import type { Photos } from "@packages/platform/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

const JPEG_QUALITY = 0.85;
// The picker's errors for a file that it cannot decode, on the web, iOS and Android.
const UNREADABLE = /unsupported file type|failed to read|cannot handle/i;

export const createPhotos = (): Photos => ({
  // The system's picker hands over one photo, and needs no permission.
  async pickFromGallery() {
    try {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
      const [asset] = assets ?? [];
      if (!asset) return "cancelled";
      return asset.type === "video" ? "notAnImage" : { uri: asset.uri };
    } catch (error) {
      if (error instanceof Error && UNREADABLE.test(error.message)) return "notAnImage";
      throw error;
    }
  },

  // Decoding turns the pixels upright, and encoding writes none of the source's metadata.
  async shrink(uri, longestSide) {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync().catch(() => null);
    try {
      if (!image) return "notAnImage";
      if (Math.max(image.width, image.height) > longestSide) {
        const size = image.width >= image.height ? { width: longestSide } : { height: longestSide };
        const original = image;
        image = await context.resize(size).renderAsync();
        original.release();
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      // A decoded photo takes hundreds of megabytes that the garbage collector doesn't see.
      image?.release();
      context.release();
    }
  },
});
