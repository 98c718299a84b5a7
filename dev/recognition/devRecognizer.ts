import { inReadingOrder } from "@packages/domain/attachment/readingOrder";
import type { Recognizer } from "@packages/platform/recognizer";

import { askEngine } from "./askEngine";
import { findText } from "./findText";

export const devRecognizer: Recognizer = {
  async warmUp(locale) {
    await askEngine({ locale }).catch(() => {});
  },
  recognize: async (image, locale, onProgress) =>
    inReadingOrder(await findText(image, locale, onProgress), image),
};
