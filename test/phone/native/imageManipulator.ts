import { readFileSync } from "node:fs";

import type { ImageFile } from "@packages/platform/photos";

import { expoModule } from "../host/define";
import { SharedObject, SharedRef } from "../host/expoClasses";
import { cacheFolder, pathOf, writeInto } from "./fileUris";
import type { DecodedImage } from "./image";

export default expoModule("ExpoImageManipulator", (phone) => {
  class Image extends SharedRef {
    constructor(readonly file: ImageFile) {
      super();
    }
    get width() {
      return this.file.width;
    }
    get height() {
      return this.file.height;
    }
    async saveAsync({ format = "jpeg" } = {}) {
      const folder = cacheFolder(phone, "ImageManipulator");
      const pixels = readFileSync(pathOf(this.file.uri));
      return { ...this.file, uri: writeInto(folder, format.replace("jpeg", "jpg"), pixels) };
    }
  }

  class Context extends SharedObject {
    constructor(private file: ImageFile) {
      super();
    }
    resize(size: { width: number; height: number }) {
      this.file = { ...this.file, ...size };
      return this;
    }
    crop({ originY, width, height }: { originY: number; width: number; height: number }) {
      const piece = `${readFileSync(pathOf(this.file.uri))}\nCROP ${originY} ${height}`;
      this.file = { uri: writeInto(phone.folders.outside, "jpg", piece), width, height };
      return this;
    }
    async renderAsync() {
      return new Image(this.file);
    }
  }

  return {
    Image,
    Context,
    manipulate: (source: DecodedImage | string) =>
      new Context(typeof source === "string" ? { uri: source, width: 0, height: 0 } : source.file),
  };
});
