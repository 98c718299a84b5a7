import { type Due, isOverdue } from "../due/due";
import type { RepeatRule } from "../repeat/repeatRule";
import { firstSeriesDate, slotAt } from "../repeat/seriesDates";
import type { ReadingContext } from "../suggestion/dates/readingContext";
import { readTypedTask } from "../suggestion/readTypedTask";
import { addDays } from "../time/wallTime";
import { findRepeatPhrase } from "./repeatPhrase";

export type TypedEntry = { title: string; due: Due | null; repeatRule?: RepeatRule };

/** One typed line, split into its repeat, its date and the rest. What names no day falls on the chosen one. */
export function readTypedEntry(text: string, context: ReadingContext): TypedEntry {
  const phrase = findRepeatPhrase(text);
  if (!phrase?.rest) return readTypedTask(text, context);
  const { rule, rest, dayOfMonth } = phrase;
  const { title, due: typed } = readTypedTask(rest, context);

  const start = context.day ?? context.now.date;
  const due = { date: typed?.date ?? start, time: typed?.time ?? phrase.time ?? null };
  if (!typed && isOverdue(due, context.now)) due.date = addDays(due.date, 1);
  while (dayOfMonth && slotAt(due).anchorDay !== dayOfMonth) due.date = addDays(due.date, 1);
  return { title, due: { ...due, date: firstSeriesDate(rule, due.date) }, repeatRule: rule };
}
