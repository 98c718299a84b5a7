import assert from "node:assert/strict";

import { expoModule } from "../host/define";
import { writeInto } from "./fileUris";

export default expoModule("ExpoAsset", (phone) => ({
  /** On Android an asset is a resource's name, and gets copied into a file. */
  async downloadAsync(uri: string, _hash: string | null, type: string) {
    assert(!uri.startsWith("http"), `${uri} is not in the app`);
    return uri.startsWith("file:") ? uri : writeInto(phone.folders.cache, type, "");
  },
}));
