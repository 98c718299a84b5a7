import type { Span } from "../text/word";
import type { Document } from "./document";
import { WEIGHTS } from "./weights";

type Topic = keyof typeof WEIGHTS;

/** A candidate below this score is not believed. */
export const ENOUGH = 4;

/** Adds up the weights of the evidence that holds, and keeps a record for `--explain`. */
export function weigh<Name extends Topic>(
  document: Document,
  topic: Name,
  { start, end }: Span,
  signs: Record<keyof (typeof WEIGHTS)[Name], unknown>,
): number {
  const weights: Record<string, number> = WEIGHTS[topic];
  const evidence = Object.keys(signs).filter((name) => signs[name as keyof typeof signs]);
  const score = evidence.reduce((sum, name) => sum + (weights[name] ?? 0), 0);
  document.weighings.push({ topic, text: document.text.slice(start, end), score, evidence });
  return score;
}

/** The candidates that are believed, best first. Of two that are equal, the earlier. */
export const ranked = <Candidate extends { score: number }>(candidates: Candidate[]): Candidate[] =>
  candidates.filter(({ score }) => score >= ENOUGH).sort((a, b) => b.score - a.score);

/** The best candidate, unless one with another value is as good: no value beats a doubtful one. */
export function clearWinner<Candidate extends { score: number; key: string }>(
  candidates: Candidate[],
): Candidate | undefined {
  const [best, ...others] = ranked(candidates);
  return others.some(({ key, score }) => key !== best?.key && score === best?.score)
    ? undefined
    : best;
}

/** How often each key occurs. */
export function tally(keys: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}
