import { readingLanguages } from "@packages/domain/attachment/readingLanguage";
import { inReadingOrder } from "@packages/domain/attachment/readingOrder";
import type { Recognizer } from "@packages/platform/recognizer";
import { Asset } from "expo-asset";

import smallImage from "../../assets/notification-icon.png";
import { textRecognition } from "../../modules/text-recognition";

const readLines = (uri: string, locale: string) =>
  textRecognition().readLines(uri, readingLanguages(locale));

// Neither engine has a call that only loads its models, so it gets a small image to read.
async function loadModels(locale: string): Promise<void> {
  // In an Android release an image is a resource's name, and only `fromURI` makes a file of it.
  const { localUri } = await Asset.fromURI(Asset.fromModule(smallImage).uri).downloadAsync();
  if (localUri) await readLines(localUri, locale);
}

/** Apple's Vision on iOS, and on Android the ML Kit model that is bundled with the app. */
export const createRecognizer = (): Recognizer => ({
  warmUp: (locale) => loadModels(locale).catch(() => {}),
  recognize: async (image, locale) => inReadingOrder(await readLines(image.uri, locale), image),
});
