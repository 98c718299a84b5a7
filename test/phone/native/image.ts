import { existsSync } from "node:fs";

import type { ImageFile } from "@packages/platform/photos";

import { NativeError } from "../host/bridge";
import { expoModule, nativeView } from "../host/define";
import { SharedRef } from "../host/expoClasses";
import { pathOf, uriOf } from "./fileUris";

/** Stands for pixels in memory. `file` is where they came from. */
export class DecodedImage extends SharedRef {
  readonly width: number;
  readonly height: number;

  constructor(readonly file: ImageFile) {
    super();
    this.width = file.width;
    this.height = file.height;
  }
}

export default [
  expoModule("ExpoImage", ({ photos }) => ({
    Image: class extends SharedRef {},
    async loadAsync({ uri }: { uri: string }, { maxWidth = 4032, maxHeight = 4032 } = {}) {
      const file =
        existsSync(pathOf(uri)) &&
        (await photos.shrink(uriOf(pathOf(uri)), Math.max(maxWidth, maxHeight)));
      if (!file || file === "notAnImage") throw new NativeError("ERR_IMAGE_LOADING_FAILED");
      return new DecodedImage(file);
    },
    clearDiskCache: async () => true,
    ViewPrototypes: {},
  })),
  nativeView("ViewManagerAdapter_ExpoImage", {
    props: ["source", "contentFit", "accessibilityLabel"],
    events: ["onLoad", "onError", "onDisplay"],
    onMount: (view) => view.emit("onDisplay"),
  }),
];
