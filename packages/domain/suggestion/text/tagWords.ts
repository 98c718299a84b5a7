import type { Language } from "../languages/language";
import { endingsOf, lexiconOf } from "../languages/lexicon";
import { type Word, isLowerCase, startsLine } from "./word";

const GAP_IN_PHRASE = /^[.'’`´/-]?\s?$|^ & $/;

function startsSentence(word: Word): boolean {
  const { previous, gap } = word;
  if (previous.text && gap === " ") return false;
  if (!previous.text || /[!?;]\s|\n[^(£$€]/.test(gap)) return true;
  if (isLowerCase(word)) return false;
  const isAbbreviation =
    (previous.text.length <= (isLowerCase(previous) ? 1 : 2) && !previous.ends.meridiem) ||
    previous.ends.honorific ||
    previous.is.shortWeekday;
  const isInsideDate = previous.digits ? word.is.month : previous.is.month && word.digits;
  if (isInsideDate) return false;
  if (!startsLine(word))
    return (
      /\.\s/.test(gap) &&
      word.digits === undefined &&
      !(isAbbreviation && previous.digits === undefined)
    );
  const { joiner, by, on, at } = previous.ends;
  return gap.includes(".") || !(joiner || by || on || at);
}

/** Looks every word up in the language's file, and numbers the sentences. */
export function tagWords(words: Word[], language: Language | undefined) {
  const lexicon = language && lexiconOf(language);
  function tag(first: Word, last: Word, phrase: string): boolean {
    const meanings = lexicon?.get(phrase);
    if (!meanings) return false;
    for (const { tag: name, value } of meanings) {
      first.is[name] = { value, last };
      first.isTagged = true;
      last.ends[name] ??= first;
    }
    return true;
  }

  let sentence = -1;
  for (const word of words) {
    const endings = lexicon && endingsOf(word.text, lexicon);
    if (endings?.length) for (const ending of endings) tag(word, word, ending);

    let last = word;
    let phrase = word.text;
    while (tag(word, last, phrase) && GAP_IN_PHRASE.test(last.next.gap)) {
      last = last.next;
      phrase += ` ${last.text}`;
    }
    if (startsSentence(word)) sentence++;
    word.sentence = sentence;
  }
}
