import { type SearchWord, holdsWord, searchText } from "./searchText";

/** A run of the original text. `start` is its offset there. */
export type Piece = { start: number; text: string; isMatch: boolean };

type Span = { start: number; end: number };

const LEAD_IN = 24;
const EXCERPT_LENGTH = 110;
const MARKS_MAX = 8;

/** Steps back from between the two halves of an emoji. */
const atCharacter = (text: string, offset: number): number =>
  (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset - 1 : offset;

/** The least number up to `max` that `isEnough`. Small ones are tried first, since they cost least. */
function least(start: number, max: number, isEnough: (count: number) => boolean): number {
  let [low, high] = [0, Math.min(start, max)];
  while (high < max && !isEnough(high)) [low, high] = [high, Math.min(high * 2, max)];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (isEnough(middle)) high = middle;
    else low = middle;
  }
  return high;
}

/** About where the word is. A spelled-out umlaut is listed at the end, so its "e" is optional here. */
function guessOffset(text: string, spelling: string, searched: string): number {
  const pattern = spelling.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&").replace(/[aou]e/g, "$&?");
  return Math.round(Math.max(0, searched.search(pattern) / searched.length) * text.length);
}

/**
 * Where a word stands in the original text, in whole characters with their accents. Folding changes
 * lengths, so this folds ever smaller stretches, and never the whole of a long text.
 */
function locate(text: string, word: SearchWord, searched: string): Span | null {
  if (!holdsWord(searched, word)) return null;
  const holds = (start: number, end: number) => holdsWord(searchText(text.slice(start, end)), word);
  const span = (start: number, end: number) => ({
    start,
    end: end + (text.slice(end, end + MARKS_MAX).match(/^\p{M}+/u)?.[0].length ?? 0),
  });
  const [spelling = ""] = word;
  const { length } = spelling;

  // Mostly it stands there just as it was typed.
  const plainAt = text.toLowerCase().indexOf(spelling);
  if (plainAt !== -1 && holds(plainAt, plainAt + length)) return span(plainAt, plainAt + length);

  const guess = guessOffset(text, spelling, searched);
  let [from, to] = [guess, guess];
  let around = "";
  for (
    let reach = length + LEAD_IN;
    to - from < text.length && !holdsWord(around, word);
    reach *= 2
  ) {
    [from, to] = [Math.max(0, guess - reach), Math.min(text.length, guess + reach)];
    around = searchText(text.slice(from, to));
  }
  // The shorter the text, the better the guess.
  const inner = to - from < text.length / 2 && locate(text.slice(from, to), word, around);
  if (inner) return span(from + inner.start, from + inner.end);
  for (let third = Math.floor((to - from) / 3); third > length; third = Math.floor((to - from) / 3))
    if (holds(from, to - third)) to -= third;
    else if (holds(from + third, to)) from += third;
    else break;

  const end = from + least(to - from, to - from, (count) => holds(from, from + count));
  const start = end - least(length, end - from, (count) => holds(end - count, end));
  return span(start, end);
}

export function highlightMatches(text: string, words: SearchWord[]): Piece[] {
  const searched = searchText(text);
  const spans = words.flatMap((word) => locate(text, word, searched) ?? []);
  const cuts = [...new Set([0, ...spans.flatMap(({ start, end }) => [start, end])])]
    .filter((cut) => cut < text.length)
    .sort((a, b) => a - b);
  return cuts.map((start, index) => ({
    start,
    text: text.slice(start, cuts[index + 1]),
    isMatch: spans.some((span) => span.start <= start && start < span.end),
  }));
}

/** One line of a long text, which starts at a word shortly before the match. */
export function excerptAround(text: string, word: SearchWord, searched: string): string {
  const { start, end } = locate(text, word, searched) ?? { start: 0, end: 0 };
  const earliest = atCharacter(text, Math.max(0, start - LEAD_IN));
  const from = earliest === 0 ? 0 : earliest + text.slice(earliest, start).search(/\s/) + 1;
  const to = atCharacter(text, Math.max(end, from + EXCERPT_LENGTH));
  const line = text.slice(from, to).replace(/\s+/g, " ").trim();
  return `${from > 0 ? "…" : ""}${line}${to < text.length ? "…" : ""}`;
}
