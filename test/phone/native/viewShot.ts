import { rmSync } from "node:fs";

import { NativeError } from "../host/bridge";
import { turboModule } from "../host/define";
import { photoOf } from "./camera";
import { cacheFolder, pathOf } from "./fileUris";

export default turboModule("RNViewShot", (phone, { views }) => ({
  async captureRef(tag: number) {
    if (!views.mounted.get(tag)?.frame.height)
      throw new NativeError("E_UNABLE_TO_SNAPSHOT", `No view with a size has the tag ${tag}`);
    // iOS writes to its temporary folder, and gives a bare path.
    return phone.platform === "ios"
      ? pathOf(await photoOf(phone, "", phone.folders.outside))
      : photoOf(phone, "", cacheFolder(phone, ""));
  },
  releaseCapture: (uri: string) => rmSync(pathOf(uri), { force: true }),
}));
