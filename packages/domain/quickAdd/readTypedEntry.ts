import type { Due } from "../due/due";
import {
  NO_REMINDERS,
  PRESET_OFFSETS,
  type ReminderSet,
  SPAN_MAX_MINUTES,
  withWarnings,
} from "../reminder/reminderSet";
import type { RepeatRule } from "../repeat/repeatRule";
import { foldText } from "../search/foldText";
import type { ReadingContext } from "../suggestion/dates/readingContext";
import { readTypedTask } from "../suggestion/readTypedTask";
import { unicodeGlobal } from "../text/unicodePattern";

export type TypedEntry = {
  title: string;
  due: Due | null;
  repeatRule?: RepeatRule;
  listId?: string;
  /** Minutes before the due date. */
  warning?: number;
  /** The default ones, and that warning. */
  reminders?: ReminderSet;
  /** Why words that ask for something are still in the title. */
  hint?: "unclearRepeat" | "warningNeedsPro";
};

type NamedList = { id: string; name: string };
type TypingContext = ReadingContext & {
  lists?: NamedList[];
  isPro?: boolean;
  reminders?: ReminderSet;
};

const TAG = /(?:^|\s)#(?=\S)/g;
const NAME_LENGTH_MAX = 80;

const lettersOf = (text: string) => foldText(text).replace(unicodeGlobal`[^\p{L}\p{N}]`, "");

/** Takes out "#Shopping", or "#Mum's house" however it is spaced. The longest name counts. */
export function withoutListTag(text: string, lists: NamedList[] = []) {
  for (const { 0: sign, index } of lists.length > 0 ? text.matchAll(TAG) : []) {
    const start = index + sign.length;
    const rest = text.slice(start, start + NAME_LENGTH_MAX);
    const names = new Map(lists.map(({ id, name }) => [lettersOf(name), id]));
    for (const word of [
      ...rest.matchAll(unicodeGlobal`[\p{L}\p{N}](?=[,.:;]?(?:\s|$))`),
    ].reverse()) {
      const end = word.index + word[0].length;
      const listId = names.get(lettersOf(rest.slice(0, end)));
      const title =
        listId && (text.slice(0, index) + text.slice(start + end)).replace(/^[\s,.:;]+/, "");
      if (title) return { title, listId };
    }
  }
  return { title: text };
}

/** One typed line as a task. What names no day falls on the chosen one. */
export function readTypedEntry(text: string, context: TypingContext): TypedEntry {
  const tagged = withoutListTag(text, context.lists);
  const { repeat, warning, hasUnclearRepeat, ...task } = readTypedTask(tagged.title, context);
  const entry = { ...tagged, ...task, ...(repeat && { repeatRule: repeat.repeatRule }) };
  if (hasUnclearRepeat) return { ...entry, hint: "unclearRepeat" };
  if (!warning) return entry;
  const kept = { ...entry, title: `${entry.title}, ${warning.words}` };
  if (warning.minutes > SPAN_MAX_MINUTES) return kept;
  return context.isPro || PRESET_OFFSETS.includes(warning.minutes)
    ? {
        ...entry,
        warning: warning.minutes,
        reminders: withWarnings(context.reminders ?? NO_REMINDERS, [warning.minutes]),
      }
    : { ...kept, hint: "warningNeedsPro" };
}
