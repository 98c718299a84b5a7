import { DAY_MS } from "@packages/domain/time/wallTime";
import type { Sharing } from "@packages/platform/sharing";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { readerOf } from "./files";
import { receiveFile } from "./receiveFile";

// A file is given a day: an Android app may go on reading after the sheet has closed, and iOS
// reports the end when one choice is cancelled, though the sheet stays open for another.
function outgoingFolder(): Directory {
  const folder = new Directory(Paths.cache, "outgoing");
  folder.create({ idempotent: true });
  for (const entry of folder.list())
    if (entry instanceof File && (entry.lastModified ?? 0) < Date.now() - DAY_MS) entry.delete();
  return folder;
}

const pickFile: Sharing["pickFile"] = async (type) => {
  // The picker's own copying runs on the main thread, where a large file would freeze the app.
  const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: false });
  return assets?.[0] ? receiveFile(assets[0].uri, assets[0].mimeType) : "cancelled";
};

export const createSharing = (): Sharing => ({
  async shareFile({ uri, name, mimeType }) {
    const named = new File(outgoingFolder(), name);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType });
  },
  shareText: async (message) => void (await Share.share({ message })),
  pickFile,
  async pickDocument() {
    const picked = await pickFile(["*/*"]);
    if (picked === "cancelled") return picked;
    // Under one name, so that what an interrupted import left behind is replaced.
    const copy = new File(Paths.cache, "picked-document");
    await new File(picked.uri).move(copy, { overwrite: true });
    const reader = readerOf(copy);
    return { ...reader, close: () => reader.close().then(() => copy.delete()) };
  },
});
