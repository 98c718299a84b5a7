import { type Due, dueToText } from "@packages/domain/due/due";
import type { Payment } from "@packages/domain/payment/paymentSchema";
import { type CodedPage, suggestPayment } from "@packages/domain/paymentCode/suggestPayment";
import { readTypedEntry } from "@packages/domain/quickAdd/readTypedEntry";
import { nextOccurrences } from "@packages/domain/repeat/occurrences";
import type { RepeatRule } from "@packages/domain/repeat/repeatRule";
import { WEIGHTS } from "@packages/domain/suggestion/document/weights";
import type { Suggestion } from "@packages/domain/suggestion/suggestTask";
import { pastedLines } from "@packages/domain/text/pastedLines";

import type { SuggestionCase } from "./suggestionCase";

type Task = { title: string; due: Due | null; repeatRule?: RepeatRule | null };

const NEXT_SHOWN = 3;

function fieldsOf({ title, due, repeatRule = null }: Task, payment?: Payment | null) {
  const series = { due, repeatRule, repeatSlot: null, successorId: null };
  return {
    title,
    date: due?.date ?? null,
    time: due?.time ?? null,
    next: nextOccurrences(series, NEXT_SHOWN).map(dueToText),
    amount: payment?.amount ?? null,
    currency: payment?.currency ?? null,
    iban: payment?.iban ?? null,
    reference: payment?.reference ?? null,
  };
}

export const answerOf = ({ title, due, document }: Suggestion, pages: CodedPage[]) =>
  fieldsOf(
    { title: title?.text ?? "", due: due?.due ?? null, repeatRule: due?.repeatRule },
    suggestPayment(document, pages),
  );

/** A case without a zone is in the first one of its locale's country. */
export function answerOfTyped(typed: string, { now, locale, zone }: SuggestionCase) {
  const { timeZones } = new Intl.Locale(locale) as { timeZones?: string[] };
  const [line = typed] = pastedLines(typed).items;
  return fieldsOf(
    readTypedEntry(line, { now: { ...now, zone: zone ?? timeZones?.[0] ?? "UTC" }, locale }),
  );
}

/** A row for each candidate of a document: by topic, the best first, with its evidence. */
export const explanationOf = ({ weighings }: Suggestion): string[] =>
  Object.entries<Record<string, number>>(WEIGHTS).flatMap(([topic, weights]) =>
    weighings
      .filter((weighing) => weighing.topic === topic)
      .sort((a, b) => b.score - a.score)
      .map(({ text, score, evidence }) => {
        const reasons = evidence.map((name) => `${name} ${weights[name]}`).join(", ");
        return `  ${topic.padEnd(9)} ${String(score).padStart(5)}  ${JSON.stringify(text)}: ${reasons}`;
      }),
  );
