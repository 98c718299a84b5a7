import { allDay, dueToText } from "../due/due";
import { distinctBy } from "../lib/distinctBy";
import type { ReadingContext } from "../suggestion/dates/readingContext";
import { hasIban, hasSum } from "../suggestion/payment/withoutMoney";
import { type Suggestion, suggestTask } from "../suggestion/suggestTask";

const LINK = /\w:\/\/|\w\.[a-z]{2}/i;

const lettersOf = (text = "") => text.toLowerCase().replace(/[\s.,:;!?]/g, "");

const saysItAll = (text: string, { title, due }: Suggestion): boolean =>
  !LINK.test(text) &&
  lettersOf(text).replace(lettersOf(due?.phrase), "") === lettersOf(title?.text);

/** Its items add up to the amount, and can't all be told from other numbers. */
const isAboutMoney = (text: string, { document }: Suggestion): boolean =>
  document !== null &&
  (document.kind === "bill" ||
    document.payment !== null ||
    document.hasNothingToPay ||
    hasSum(text) ||
    hasIban(text));

/** The page names the task best, but the person who wrote the caption knows when it is due. */
function withCaption(ofPages: Suggestion, ofCaption: Suggestion): Suggestion {
  const titles = distinctBy(
    [ofPages.title, ofCaption.title, ...ofPages.otherTitles].filter((title) => title !== null),
    ({ text }) => text,
  );
  const due = ofCaption.due ?? ofPages.due;
  const dues = distinctBy(
    [due, ofPages.due, ...ofCaption.otherDues, ...ofPages.otherDues].filter(
      (each) => each !== null,
    ),
    (each) => dueToText(each.due),
  );
  return {
    ...ofPages,
    title: titles[0] ?? null,
    otherTitles: titles.slice(1),
    due,
    otherDues: dues.slice(due ? 1 : 0),
  };
}

/**
 * A task for words that were shared or spoken, and for the pages that they came with, if any.
 * Unless the title and the date hold every word, the notes get the whole text.
 */
export function proposeTask(text: string, ofPages: Suggestion | null, context: ReadingContext) {
  const ofText = suggestTask({ text }, context);
  const suggestion = ofPages ? withCaption(ofPages, ofText) : ofText;
  return {
    suggestion,
    title: suggestion.title?.text ?? "",
    due: suggestion.due?.due ?? (context.day ? allDay(context.day) : null),
    repeatRule: suggestion.due?.repeatRule ?? ofPages?.due?.repeatRule ?? null,
    notes: text && (ofPages || !saysItAll(text, ofText)) ? text : undefined,
    /** The text is a bill, or a letter with sums, which a calendar should not get. */
    isPrivate: isAboutMoney(text, ofText),
  };
}
