import { inReadingOrder } from "@packages/domain/attachment/readingOrder";
import type { Recognizer } from "@packages/platform/recognizer";

import { askEngine } from "./askEngine";

export const devRecognizer: Recognizer = {
  async warmUp(locale) {
    await askEngine({ locale }).catch(() => {});
  },
  recognize: async (image, locale, onProgress) =>
    inReadingOrder(await askEngine({ uri: image.uri, locale }, onProgress), image),
};
