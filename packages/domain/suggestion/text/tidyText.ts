export const SEARCHED_CHARACTERS = 20_000;

export const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\p{Cs}]/gu;
const LIGATURE_OR_WIDE = /[\ufb00-\ufb06\uff01-\uff5e]/g;
/** What a messenger puts before a copied message: "[07/01/27, 09:12] Tamsin: ". */
const MESSAGE_STAMP =
  /^(?:\[[\d\s.,/-]{0,14}\d:\d\d[\d\s.,/:apm-]{0,20}\]|[\d./]{6,10},? \d\d?:\d\d(?: [ap]m)? -) [^:]{1,40}: /i;
const LINK =
  /^[(<]?(?:https?:\/\/|www\.)|^[^@]+@[^@.\d][^@.]*\.[a-z]|^[a-z][a-z\d.-]{0,60}\.[a-z]{2,6}\//i;

/** Most lines have only Latin letters, common signs and single spaces. */
const UNTIDY = /[^ -~£À-ÿ€]| {2}/;

export const tidyLine = (line: string): string =>
  !UNTIDY.test(line)
    ? line.trim()
    : line
        .replace(INVISIBLE, "")
        .normalize("NFC")
        .replace(LIGATURE_OR_WIDE, (character) => character.normalize("NFKC"))
        .replace(/[\u2010-\u2012\u2212]/g, "-")
        .replace(/[\s\p{Cc}]+/gu, " ")
        .trim();

export const tidyMessage = (line: string): string => tidyLine(line).replace(MESSAGE_STAMP, "");

/** The searched part of a text, with plain spaces and line ends, and no blank lines. */
export function tidyText(text: string): string {
  const searched = text.slice(0, SEARCHED_CHARACTERS);
  const isTidy = !searched.includes(": ") && !UNTIDY.test(searched.replaceAll("\n", " "));
  if (isTidy) return searched.trim();
  return searched.split(LINE_END).map(tidyMessage).filter(Boolean).join("\n");
}

/** Spaces in place of text, so that everything else stays where it is. */
export const blank = (text: string): string => " ".repeat(text.length);

/** Links and mail addresses are full of numbers and words that mean nothing. */
export const blankLinks = (text: string): string =>
  text.includes("@") || text.includes("/") || text.toLowerCase().includes("www.")
    ? text.replace(/\S{6,}/g, (chunk) => (LINK.test(chunk) ? blank(chunk) : chunk))
    : text;
