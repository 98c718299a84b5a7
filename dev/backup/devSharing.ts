import { showToast } from "@apps/mobile/src/state/toast";
import type { Sharing } from "@packages/platform/sharing";
import { getDocumentAsync } from "expo-document-picker";

import { readerOf } from "../phone/browserFiles";
import { devPhone } from "../phone/devPhone";

// A download reads on after the click, when the caller may have deleted its file.
const OUTGOING_PATH = "outgoing/download";

/** A download in place of the share sheet, and the browser's own file chooser. */
export const devSharing: Sharing = {
  async shareFile({ uri, name }) {
    await devPhone.files.adopt(uri, OUTGOING_PATH);
    const href = await devPhone.files.uriOf(OUTGOING_PATH);
    Object.assign(document.createElement("a"), { href, download: name }).click();
  },
  shareText: async (text) => showToast({ message: `A phone’s share sheet would send: ${text}` }),
  async pickFile(type) {
    const [picked] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
    if (!picked) return "cancelled";
    const { uri, name, mimeType = "", size = 0 } = picked;
    return { uri, name, mimeType, size };
  },
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    return assets?.[0]?.file ? readerOf(assets[0].file) : "cancelled";
  },
};
