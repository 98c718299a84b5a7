import { asLine } from "../text/typedText";

// File systems take 255 bytes, and a character can have four.
const NAME_MAX = 55;

/** A title without what a file system or a file's address would refuse. */
export const asFileName = (title: string): string =>
  [...asLine(title.replace(/[^\p{L}\p{M}\p{N}(),&+'_-]/gu, " "))]
    .slice(0, NAME_MAX)
    .join("")
    .trim() || "Shuttertick";
