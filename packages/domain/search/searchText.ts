import { foldText } from "./foldText";

const BROKEN_OVER_LINES = /[-\u00ad\u2010\u2011] *\r?\n\s*/g;
// People leave these out as they type: Wi-Fi, Mary's, N.H.S. In a number, a point or comma counts.
const OPTIONAL_SIGNS = /["'-]|[.,](?!\d)/g;
const UNEVEN_SPACE = /\s{2,}|[^\S ]/g;
// Long numbers and codes are printed in groups.
const SPACE_AT_DIGIT = /(\d) | (?=\d)/g;
const UMLAUT = /[äöü]/gi;
const HAS_UMLAUT = /[äöü]|[aou]\u0308/i;

// A quote that is still open reaches to the end, so a phrase is found while it is typed.
const PHRASE_OR_WORD = /["“”„«»][^"“”„«»]*["“”«»]?|\S+/g;
const SIGNS_AROUND = /^[(«»¿¡ ]+|[)«»!?:; ]+$/g;

/** The spellings of one word or phrase of a search. A text needs to hold any one of them. */
export type SearchWord = string[];

/** One line, folded, without the signs and spaces that a search may leave out. */
const simplify = (text: string): string =>
  foldText(text)
    .replace(OPTIONAL_SIGNS, "")
    .replace(UNEVEN_SPACE, " ")
    .replace(SPACE_AT_DIGIT, "$1")
    .trim();

const spellOutUmlauts = (text: string): string => text.normalize("NFC").replace(UMLAUT, "$&e");

/**
 * A text as it is searched. After a tab come its words with umlauts once more, Müller as "mueller".
 * Reading every "ue" as "u" instead would let "due" find "dust".
 */
export function searchText(text: string): string {
  const whole = text.replace(BROKEN_OVER_LINES, "");
  if (!HAS_UMLAUT.test(whole)) return simplify(whole);
  const withUmlauts = [...new Set(whole.split(/\s/))].filter((word) => HAS_UMLAUT.test(word));
  return `${simplify(whole)}\t${simplify(spellOutUmlauts(withUmlauts.join(" ")))}`;
}

/** A search finds what holds every one of these, in any order. */
export function searchWords(query: string): SearchWord[] {
  const spelling = (typed: string) => simplify(typed).replace(SIGNS_AROUND, "") || simplify(typed);
  return [...new Set(query.match(PHRASE_OR_WORD))]
    .map((typed) => [...new Set([typed, spellOutUmlauts(typed)].map(spelling))])
    .filter(([plain]) => plain);
}

/** `searched` is what `searchText` gave. */
export const holdsWord = (searched: string, word: SearchWord): boolean =>
  word.some((spelling) => searched.includes(spelling));
