import type { Language } from "../languages/language";
import { type Entry, endingsOf, lexiconOf } from "../languages/lexicon";
import { mendNearMisses } from "./nearMisses";
import { type Word, isLowerCase, startsLine } from "./word";

const GAP_IN_PHRASE = /^[.'’`´/-]?\s?$|^ & $/;

function startsSentence(word: Word): boolean {
  const { previous, gap } = word;
  if (!previous.text) return true;
  if (gap.length <= 1 && gap !== "\n") return false;
  if (/[!?;]\s|\n[^(£$€]/.test(gap)) return true;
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

function tag(first: Word, last: Word, { tags, values }: Entry) {
  tags.forEach((name, index) => {
    first.is[name] = { value: values[index] ?? "", last };
    first.isTagged = true;
    last.ends[name] ??= first;
  });
}

/** Tags each phrase that starts with this word, from the shortest. */
function lookUp(word: Word, lexicon: Map<string, Entry>) {
  const endings = endingsOf(word.text, lexicon);
  if (endings) for (const ending of endings) tag(word, word, ending);

  let last = word;
  let phrase = word.text;
  for (let entry = lexicon.get(phrase); entry; entry = lexicon.get(phrase)) {
    tag(word, last, entry);
    last = last.next;
    if (!entry.startsLonger || (last.gap !== " " && !GAP_IN_PHRASE.test(last.gap))) return;
    phrase += ` ${last.text}`;
  }
}

/** Mends misread names, looks every word up in the language's file, and numbers the sentences. */
export function tagWords(words: Word[], language: Language | undefined) {
  if (language) mendNearMisses(words, language);
  const lexicon = language && lexiconOf(language);
  words.forEach((word) => {
    if (lexicon) lookUp(word, lexicon);
    word.sentence = word.previous.sentence + (startsSentence(word) ? 1 : 0);
  });
}
