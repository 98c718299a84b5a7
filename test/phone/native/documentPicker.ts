import assert from "node:assert/strict";
import { renameSync } from "node:fs";
import { join } from "node:path";

import { expoModule } from "../host/define";
import { lent, pathOf, uriOf } from "./fileUris";

/** The person picks what `phone.sharing.choose` was given. */
export default expoModule("ExpoDocumentPicker", (phone) => ({
  async getDocumentAsync({ type = ["*/*"], copyToCacheDirectory = true }) {
    assert(!copyToCacheDirectory, "The picker would copy on the main thread");
    const file = await phone.sharing.pickFile(type);
    if (file === "cancelled") return { canceled: true, assets: null };
    const path = join(phone.folders.outside, file.name);
    renameSync(pathOf(file.uri), path);
    const uri = phone.platform === "android" ? lent(uriOf(path)) : uriOf(path);
    return { canceled: false, assets: [{ uri, name: file.name, size: file.size }] };
  },
}));
