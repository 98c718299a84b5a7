import type { Span } from "../text/word";
import type { Document } from "./document";
import { WEIGHTS } from "./weights";

type Topic = keyof typeof WEIGHTS;

/** A candidate below this score is not believed. */
export const ENOUGH = 4;

type Sign<Name extends Topic> = keyof (typeof WEIGHTS)[Name] & string;

/** The names of the signs that hold. */
export function evidenceOf<Name extends string>(signs: Record<Name, unknown>): Name[] {
  const names = Object.keys(signs) as Name[];
  const values = Object.values(signs);
  const evidence: Name[] = [];
  for (let at = 0, { length } = names; at < length; at++)
    if (values[at]) evidence.push(names[at] as Name);
  return evidence;
}

export function scoreOf<Name extends Topic>(topic: Name, evidence: Sign<Name>[]): number {
  const weights: Record<string, number> = WEIGHTS[topic];
  return evidence.reduce((score, name) => score + (weights[name] ?? 0), 0);
}

/** Scores a candidate, and keeps a record for `--explain`. */
export function weighEvidence<Name extends Topic>(
  document: Document,
  topic: Name,
  { start, end }: Span,
  evidence: Sign<Name>[],
  score = scoreOf(topic, evidence),
): number {
  document.weighings.push({ topic, text: document.text.slice(start, end), score, evidence });
  return score;
}

/** The same from all of a topic's signs. */
export const weigh = <Name extends Topic>(
  document: Document,
  topic: Name,
  span: Span,
  signs: Record<Sign<Name>, unknown>,
): number => weighEvidence(document, topic, span, evidenceOf(signs));

/** The same where most candidates have no chance. What speaks against those is not looked at. */
export function weighIfPromising<Name extends Topic, For extends Sign<Name>>(
  document: Document,
  topic: Name,
  span: Span,
  signsFor: Record<For, unknown>,
  signsAgainst: () => Record<Exclude<Sign<Name>, For>, unknown>,
): number {
  const evidence: Sign<Name>[] = evidenceOf<For>(signsFor);
  const score = scoreOf(topic, evidence);
  return score < ENOUGH
    ? weighEvidence(document, topic, span, evidence, score)
    : weighEvidence(document, topic, span, evidence.concat(evidenceOf(signsAgainst())));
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
