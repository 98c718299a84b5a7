import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";

import type { Core } from "../core";
import { refusal } from "../refusal";
import type { StoredPhoto } from "./storePhoto";

export async function readPhoto(
  { ports }: Core,
  { filePath, width, height }: Omit<StoredPhoto, "thumbnailPath">,
): Promise<RecognizedLine[]> {
  const uri = await ports.files.uriOf(filePath);
  if (!uri) throw refusal("common.photoMissing");
  return ports.recognizer.recognize({ uri, width, height }, ports.region().tag);
}
