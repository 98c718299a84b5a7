import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";
import type { PhotoFile } from "@packages/domain/attachment/storedPhoto";

import type { Core } from "../core";
import { requirePhotoUri } from "./storePhoto";

export async function readPhoto(
  core: Core,
  { filePath, width, height }: PhotoFile,
  onProgress?: (share: number) => void,
): Promise<RecognizedLine[]> {
  const { recognizer, region } = core.ports;
  const uri = await requirePhotoUri(core, filePath);
  return recognizer.recognize({ uri, width, height }, region().tag, onProgress);
}
