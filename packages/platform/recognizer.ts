import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";

import type { ImageFile } from "./photos";

/** Reads text on the device. `locale` is the device's tag, such as "de-AT". */
export type Recognizer = {
  /** Loads what the first reading needs, so that it is as quick as later ones. Never rejects. */
  warmUp(locale: string): Promise<void>;
  /** The lines in reading order; none for a photo without text. Rejects when reading fails. */
  recognize(image: ImageFile, locale: string): Promise<RecognizedLine[]>;
};
