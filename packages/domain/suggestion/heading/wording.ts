import { isAllCapitals, withCapital } from "../../text/letters";
import { unicode } from "../../text/unicodePattern";
import type { Document } from "../document/document";
import { type Word, isLowerCase } from "../text/word";

const withCapitalI = (word: string) =>
  word[0] === "l" ? word.replace(unicode`^l(?=[hmn]\p{Ll})`, "I") : word;

/** Words in capitals, and a logo in small letters, as running text would write them. */
function inUsualCase(words: Word[], document: Document, style: "name" | "sentence"): string[] {
  // A camera takes the I of "Ihre", "Il" and "Invoice" for an l.
  const written = words.map(({ raw, gap }) =>
    raw === "ll" && /\s/.test(gap) ? "Il" : withCapitalI(raw.replace("-\n", "")),
  );
  const all = written.join("");
  if (!isAllCapitals(all) && !(style === "name" && all === all.toLowerCase())) return written;

  return words.map((word, index) => {
    const { raw, text, is } = word;
    const lower = raw.toLowerCase();
    const isSmallWord = is.joiner || is.of || is.on || is.by || is.common || text.length === 1;
    const isInitial = text.length === 1 && word.next.gap.startsWith(".");
    if (isSmallWord && !isInitial && text.length <= 4 && index > 0) return lower;
    const elsewhere = document.words.find(
      (other) =>
        other.text === text &&
        !isAllCapitals(other.raw) &&
        (style === "sentence" || !isLowerCase(other)),
    );
    const isAcronym =
      !elsewhere && !isSmallWord && !is.subject && (text.length <= 3 || !/[aeiouy]/.test(text));
    if (isAcronym && isAllCapitals(raw)) return raw;
    if (style === "name")
      return (
        elsewhere?.raw ?? (/['’]$/.test(word.gap) && text.length === 1 ? lower : withCapital(lower))
      );
    return index === 0 || document.language.capitalisesNouns ? withCapital(lower) : lower;
  });
}

/** Without the "for", "and" or "Kantons-" that a cut leaves dangling. */
export function withoutLooseEnd(words: Word[]): Word[] {
  const last = words.findLastIndex(
    ({ is, next }) =>
      !(
        is.joiner ||
        is.by ||
        is.on ||
        is.from ||
        is.of ||
        is.in ||
        (next.gap === "- " && next.is.and)
      ),
  );
  return words.slice(0, Math.max(0, last) + 1);
}

/** A bracket or a quote whose other half was cut goes too. */
function withoutHalfBrackets(text: string): string {
  if (!/[()"”“»]/.test(text)) return text;
  return text
    .replace(/ ?\([^)]*$/, "")
    .replace(/^([^(]*)\)/, "$1")
    .replace(/^([^"“„«]*)["”“»]$/, "$1");
}

/** The words as one line. Where some were left out, a dash keeps the pause that was there. */
export function textOf(words: Word[], document: Document, style: "name" | "sentence"): string {
  const gapBefore = ({ gap, previous }: Word, index: number) => {
    if (index === 0) return "";
    if (previous !== words[index - 1] || gap.includes(";\n"))
      return /[,:(–—]| - /.test(gap) ? " – " : " ";
    if (gap === "." && previous.is.honorific) return ". ";
    return gap.replace("-\n", "-").replace(/(?: ?[:·|•]| [-—]) /, " – ");
  };
  const text = inUsualCase(words, document, style)
    .map((word, index) => (words[index] ? gapBefore(words[index], index) : "") + word)
    .join("");
  const closing = /^[)?"”“»]/.exec(words.at(-1)?.next.gap ?? "")?.[0] ?? "";
  return withoutHalfBrackets(text + closing).replace(/\s+/g, " ");
}
