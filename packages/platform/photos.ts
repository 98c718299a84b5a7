export type ImageFile = { uri: string; width: number; height: number };

export type Photos = {
  /** In the order in which they were chosen. An older phone or a browser may exceed the limit. */
  pickFromGallery(limit: number): Promise<{ uri: string }[] | "cancelled" | "notAnImage">;
  /** A temporary upright JPEG with no metadata, never larger than the source. */
  shrink(uri: string, longestSide: number): Promise<ImageFile | "notAnImage">;
};
