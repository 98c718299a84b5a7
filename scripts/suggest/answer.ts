import { WEIGHTS } from "@packages/domain/suggestion/document/weights";
import type { Suggestion } from "@packages/domain/suggestion/suggestTask";

export function answerOf({ title, due, document }: Suggestion) {
  const payment = document?.payment;
  return {
    title: title?.text ?? "",
    date: due?.due.date ?? null,
    time: due?.due.time ?? null,
    amount: payment?.amount?.value ?? null,
    currency: payment?.currency ?? null,
    iban: payment?.iban?.value ?? null,
    reference: payment?.reference?.value ?? null,
  };
}

/** A row for each candidate of a document: by topic, the best first, with its evidence. */
export const explanationOf = ({ weighings }: Suggestion): string[] =>
  Object.entries<Record<string, number>>(WEIGHTS).flatMap(([topic, weights]) =>
    weighings
      .filter((weighing) => weighing.topic === topic)
      .sort((a, b) => b.score - a.score)
      .map(({ text, score, signs }) => {
        const evidence = Object.keys(signs).filter((name) => signs[name]);
        const reasons = evidence.map((name) => `${name} ${weights[name]}`).join(", ");
        return `  ${topic.padEnd(9)} ${String(score).padStart(5)}  ${JSON.stringify(text)}: ${reasons}`;
      }),
  );
