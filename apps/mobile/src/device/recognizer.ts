import { readingLanguages } from "@packages/domain/attachment/readingLanguage";
import { inReadingOrder } from "@packages/domain/attachment/readingOrder";
import type { Recognizer } from "@packages/platform/recognizer";
import { Asset } from "expo-asset";
import { recognizeText } from "expo-mlkit-ocr";

import smallImage from "../../assets/notification-icon.png";

// Neither engine has a call that only loads its models, so it gets a small image to read.
async function loadModels(locale: string): Promise<void> {
  // In an Android release an image is a resource's name, and only `fromURI` makes a file of it.
  const { localUri } = await Asset.fromURI(Asset.fromModule(smallImage).uri).downloadAsync();
  if (localUri) await recognizeText(localUri, readingLanguages(locale));
}

/** Apple's Vision on iOS, and on Android the ML Kit model that is bundled with the app. */
export const createRecognizer = (): Recognizer => ({
  warmUp: (locale) => loadModels(locale).catch(() => {}),
  async recognize(image, locale) {
    const { blocks } = await recognizeText(image.uri, readingLanguages(locale));
    const found = blocks
      .flatMap(({ lines }) => lines)
      .flatMap(({ text, cornerPoints }) => (cornerPoints ? { text, corners: cornerPoints } : []));
    return inReadingOrder(found, image);
  },
});
