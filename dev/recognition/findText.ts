import { readInPieces } from "@packages/domain/attachment/readInPieces";
import type { ImageFile } from "@packages/platform/photos";

import { askEngine } from "./askEngine";

export const findText = (
  { uri, height }: ImageFile,
  locale: string,
  onProgress?: (share: number) => void,
) =>
  readInPieces(height, (piece) =>
    askEngine({ uri, locale, piece }, (share) =>
      onProgress?.(piece ? (piece.top + share * piece.height) / height : share),
    ),
  );
