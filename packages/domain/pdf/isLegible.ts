import { unicode, unicodeGlobal } from "../text/unicodePattern";
import type { PdfWord } from "./pdfWord";

// A scan's layer may hold no more than a fax header or the scanner app's stamp.
const MIN_WORDS = 20;

// A font without a table of its letters gives unassigned characters, or the wrong ones throughout.
const UNASSIGNED = /[\p{Cc}\p{Co}\uFFFD]/gu;
const MAX_UNASSIGNED = 0.03;
const RARE_SIGNS = /[!"#$%&'()*+;<>?@[\\\]^`{}~¡-¿]/g;
const MAX_RARE_SIGNS = 0.15;
const CONSONANTS = /[b-df-hj-np-tv-z]/gi;
const MAX_CONSONANTS = 0.76;

/** Whether a text layer can stand for its page. */
export function isLegible(words: PdfWord[]): boolean {
  // Bullets, and rules made of one sign, say nothing either way.
  const texts = words.map(({ text }) => text).filter((text) => !unicode`^(\P{L})\1*$`.test(text));
  const all = texts.join("");
  const count = (pattern: RegExp) => all.match(pattern)?.length ?? 0;
  return (
    texts.length >= MIN_WORDS &&
    count(UNASSIGNED) < MAX_UNASSIGNED * all.length &&
    count(RARE_SIGNS) < MAX_RARE_SIGNS * all.length &&
    count(CONSONANTS) < MAX_CONSONANTS * count(unicodeGlobal`\p{L}`)
  );
}
