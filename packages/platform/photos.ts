export type ImageFile = { uri: string; width: number; height: number };

export type Photos = {
  /** In the order in which they were chosen. An older phone or a browser may exceed the limit. */
  pickFromGallery(limit: number): Promise<{ uri: string }[] | "cancelled" | "notAnImage">;
  /** A temporary upright JPEG with no metadata, of the size that `shrunkTo` gives. */
  shrink(uri: string, longestSide: number): Promise<ImageFile | "notAnImage">;
};
