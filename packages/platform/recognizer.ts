import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";

import type { ImageFile } from "./photos";

/** Reads text on the device. `locale` is the device's tag, such as "de-AT". */
export type Recognizer = {
  /** Loads what the first reading needs, so that it is as quick as later ones. Never rejects. */
  warmUp(locale: string): Promise<void>;
  /**
   * The lines in reading order; none for a photo without text. Rejects when reading fails.
   * An engine that knows how far it is reports that, from 0 to 1.
   */
  recognize(
    image: ImageFile,
    locale: string,
    onProgress?: (share: number) => void,
  ): Promise<RecognizedLine[]>;
};
