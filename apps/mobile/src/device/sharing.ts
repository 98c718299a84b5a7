import { DAY_MS } from "@packages/domain/time/wallTime";
import type { Sharing } from "@packages/platform/sharing";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { readerOf } from "./files";

// A file is given a day: an Android app may go on reading after the sheet has closed, and iOS
// reports the end when one choice is cancelled, though the sheet stays open for another.
function outgoingFolder(): Directory {
  const folder = new Directory(Paths.cache, "outgoing");
  folder.create({ idempotent: true });
  for (const entry of folder.list())
    if (entry instanceof File && (entry.lastModified ?? 0) < Date.now() - DAY_MS) entry.delete();
  return folder;
}

/** iOS hands over a copy; Android, the address of the original, which may not allow seeking. */
async function ownCopyOf(uri: string): Promise<File> {
  if (Platform.OS === "ios") return new File(uri);
  const copy = new File(Paths.cache, "picked-document");
  try {
    await new File(uri).copy(copy, { overwrite: true });
    return copy;
  } catch (error) {
    if (copy.exists) copy.delete();
    throw error;
  }
}

export const createSharing = (): Sharing => ({
  async shareFile({ uri, name, mimeType }) {
    const named = new File(outgoingFolder(), name);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType });
  },
  shareText: async (message) => void (await Share.share({ message })),
  async pickDocument() {
    // The picker's own copying runs on the main thread, where a large file would freeze the app.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    if (!assets?.[0]) return "cancelled";
    const copy = await ownCopyOf(assets[0].uri);
    const reader = readerOf(copy);
    return { ...reader, close: () => reader.close().then(() => copy.delete()) };
  },
});
