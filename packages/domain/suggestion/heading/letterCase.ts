import type { Document } from "../document/document";
import { type Word, isLowerCase } from "../text/word";

const isShouted = (text: string) => text === text.toUpperCase();
export const withCapital = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Words in capitals, and a logo in small letters, as running text would write them. */
export function inUsualCase(
  words: Word[],
  document: Document,
  style: "name" | "sentence",
): string[] {
  const written = words.map(({ raw }) => raw.replace("-\n", ""));
  const all = written.join("");
  if (!isShouted(all) && !(style === "name" && all === all.toLowerCase())) return written;

  return words.map((word, index) => {
    const { raw, text, is } = word;
    const lower = raw.toLowerCase();
    const isSmallWord = is.joiner || is.of || is.on || is.by || is.common || text.length === 1;
    if (isSmallWord && text.length <= 4 && index > 0) return lower;
    const elsewhere = document.words.find(
      (other) =>
        other.text === text &&
        !isShouted(other.raw) &&
        (style === "sentence" || !isLowerCase(other)),
    );
    const isAcronym =
      !elsewhere && !isSmallWord && !is.subject && (text.length <= 3 || !/[aeiouy]/.test(text));
    if (isAcronym && isShouted(raw)) return raw;
    if (style === "name")
      return (
        elsewhere?.raw ?? (/['’]$/.test(word.gap) && text.length === 1 ? lower : withCapital(lower))
      );
    return index === 0 || document.language.capitalisesNouns ? withCapital(lower) : lower;
  });
}
