import type { Span } from "../text/word";
import type { Document } from "./document";
import { WEIGHTS } from "./weights";

type Topic = keyof typeof WEIGHTS;

/** A candidate below this score is not believed. */
export const ENOUGH = 4;

type Signs<Name extends Topic> = Record<keyof (typeof WEIGHTS)[Name], unknown>;

/** The sum of the weights of the evidence that holds. */
export function scoreOf<Name extends Topic>(topic: Name, signs: Partial<Signs<Name>>): number {
  const weights: Record<string, number> = WEIGHTS[topic];
  let score = 0;
  for (const name in signs) if (signs[name]) score += weights[name] ?? 0;
  return score;
}

/** Scores a candidate, and keeps a record for `--explain`. */
export function weigh<Name extends Topic>(
  document: Document,
  topic: Name,
  { start, end }: Span,
  signs: Signs<Name>,
): number {
  const score = scoreOf(topic, signs);
  document.weighings.push({ topic, text: document.text.slice(start, end), score, signs });
  return score;
}

/** The same where most candidates have no chance. What speaks against those is not looked at. */
export function weighIfPromising<Name extends Topic, For extends keyof Signs<Name>>(
  document: Document,
  topic: Name,
  span: Span,
  signsFor: Record<For, unknown>,
  signsAgainst: () => Omit<Signs<Name>, For>,
): number {
  const signs = signsFor as Signs<Name>;
  if (scoreOf(topic, signs) >= ENOUGH) Object.assign(signs, signsAgainst());
  return weigh(document, topic, span, signs);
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
