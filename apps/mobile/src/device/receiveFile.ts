import type { ReceivedFile } from "@packages/platform/files";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { v4 as newId } from "uuid";

import { lentFiles } from "../../modules/lent-files";

/** Android only lends a file, and it may not allow seeking. */
async function copyToCache(uri: string): Promise<File> {
  const copy = new File(Paths.cache, `received-${newId()}`);
  try {
    await new File(uri).copy(copy);
    return copy;
  } catch (error) {
    if (copy.exists) copy.delete();
    throw error;
  }
}

async function nameOf(source: File): Promise<string> {
  if (Platform.OS === "ios") return source.name;
  const shown = lentFiles().nameOf(source.uri);
  return (await shown.catch(() => null)) ?? source.name;
}

/** Takes a file that comes from another app or from the picker. */
export async function receiveFile(uri: string, mimeType?: string): Promise<ReceivedFile> {
  const source = new File(uri);
  const described = { name: await nameOf(source), mimeType: mimeType ?? source.type ?? "" };
  const copy = await copyToCache(uri);
  // iOS has made this copy for the app, and never deletes one that came by "Open with".
  if (Platform.OS === "ios") source.delete();
  return { ...described, uri: copy.uri, size: copy.size };
}
