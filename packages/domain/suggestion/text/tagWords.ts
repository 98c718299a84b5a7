import type { Language } from "../languages/language";
import { type Meanings, anyEntryOf, endingsOf, entryIn } from "../languages/lexicon";
import { mendNearMisses } from "./nearMisses";
import { NO_TAGS, type Word, isLowerCase, startsLine } from "./word";

const GAP_IN_PHRASE = /^[.'’`´/-]?\s?$|^ & $/;

function startsSentence(word: Word): boolean {
  const { previous, gap } = word;
  if (!previous.text) return true;
  if (gap.length <= 1 && gap !== "\n") return false;
  if (gap.length > 1 && /[!?;]\s|\n[^(£$€]/.test(gap)) return true;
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

function tag(first: Word, last: Word, { tags, values }: Meanings) {
  if (tags.length === 0) return;
  if (!first.isTagged) first.is = {};
  if (last.ends === NO_TAGS) last.ends = {};
  first.isTagged = true;
  const { is } = first;
  const { ends } = last;
  for (let at = 0, name = tags[0]; name; name = tags[++at]) {
    is[name] = { value: values[at] ?? "", last };
    ends[name] ??= first;
  }
}

/** Tags each phrase that starts with this word, from the shortest. */
function lookUp(word: Word, language: Language) {
  const endings = endingsOf(language, word.text);
  if (endings) for (const ending of endings) tag(word, word, ending);

  let last = word;
  let phrase = word.text;
  let entry = entryIn(language, word.entry);
  while (entry) {
    tag(word, last, entry);
    last = last.next;
    if (
      !entry.startsLonger ||
      (last.gap !== " " && last.gap !== "\n" && !GAP_IN_PHRASE.test(last.gap))
    )
      return;
    phrase += ` ${last.text}`;
    entry = entryIn(language, anyEntryOf(phrase));
  }
}

/** Mends misread names, looks every word up in the language's file, and numbers the sentences. */
export function tagWords(words: Word[], language: Language | undefined) {
  if (language) mendNearMisses(words, language);
  words.forEach((word) => {
    if (language) lookUp(word, language);
    word.sentence = word.previous.sentence + (word.gap !== " " && startsSentence(word) ? 1 : 0);
  });
}
