import type { Page } from "@packages/domain/attachment/page";
import { textOfLines } from "@packages/domain/attachment/recognizedLine";
import { v4 as newId } from "uuid";

import { waitingImagePath } from "../../rows/draft/waitingImage";
import type { Core } from "../core";
import { storePhoto } from "../media/storePhoto";

/** A temporary image that is to become a page. One that brings its lines is not read. */
export type PageImage = { uri: string } & Pick<Page, "ocrLines" | "originalPath" | "originalName">;

/** For a draft. The image is only moved, since shrinking many takes a phone many seconds. */
export async function waitingPage(
  { ports, media }: Core,
  { uri, ...known }: PageImage,
): Promise<Page> {
  const id = newId();
  const filePath = waitingImagePath(id);
  media.hold([filePath]);
  await ports.files.adopt(uri, filePath);
  return { ...known, id, filePath };
}

/** For a task. */
export const storedPage = async (core: Core, { uri, ...known }: PageImage): Promise<Page> => ({
  ...known,
  ...(await storePhoto(core, uri)),
  id: newId(),
  ocrText: known.ocrLines && textOfLines(known.ocrLines),
});
