import { asLine, truncate } from "../text/typedText";
import { unicodeGlobal } from "../text/unicodePattern";

// File systems take 255 bytes, and a character can have four.
const NAME_MAX = 55;

/** A title without what a file system or a file's address would refuse. */
export const asFileName = (title: string): string =>
  truncate(asLine(title.replace(unicodeGlobal`[^\p{L}\p{M}\p{N}(),&+'_-]`, " ")), NAME_MAX) ||
  "Shuttertick";

/** The same for a PDF's own name, without its extension. */
export const asPdfName = (name: string): string => asFileName(name.replace(/\.pdf$/i, ""));
