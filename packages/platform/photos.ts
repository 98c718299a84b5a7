export type ImageFile = { uri: string; width: number; height: number };

export type Photos = {
  pickFromGallery(): Promise<{ uri: string } | "cancelled" | "notAnImage">;
  /** A temporary upright JPEG with no metadata, never larger than the source. */
  shrink(uri: string, longestSide: number): Promise<ImageFile | "notAnImage">;
};
