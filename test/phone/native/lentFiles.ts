import assert from "node:assert/strict";
import { basename } from "node:path";

import { expoModule } from "../host/define";
import { pathOf } from "./fileUris";

export default expoModule("LentFiles", () => ({
  async nameOf(uri: string) {
    assert(uri.startsWith("content:"), "Only a lent file has a provider to ask");
    return basename(pathOf(uri));
  },
}));
