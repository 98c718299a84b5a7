import { type Piece, readInPieces } from "@packages/domain/attachment/readInPieces";
import { readingLanguages } from "@packages/domain/attachment/readingLanguage";
import { inReadingOrder } from "@packages/domain/attachment/readingOrder";
import type { ImageFile } from "@packages/platform/photos";
import type { Recognizer } from "@packages/platform/recognizer";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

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

async function readPiece({ uri, width }: ImageFile, { top, height }: Piece, locale: string) {
  const context = ImageManipulator.manipulate(uri);
  context.crop({ originX: 0, originY: top, width, height });
  const pixels = await context.renderAsync().finally(() => context.release());
  const piece = await pixels.saveAsync().finally(() => pixels.release());
  return readLines(piece.uri, locale).finally(() => new File(piece.uri).delete());
}

/** Apple's Vision on iOS, and on Android the ML Kit model that is bundled with the app. */
export const createRecognizer = (): Recognizer => ({
  warmUp: (locale) => loadModels(locale).catch(() => {}),
  async recognize(image, locale) {
    const found = await readInPieces(image.height, (piece) =>
      piece ? readPiece(image, piece, locale) : readLines(image.uri, locale),
    );
    return inReadingOrder(found, image);
  },
});
