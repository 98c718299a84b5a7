import { useDeferredValue, useEffect, useMemo, useRef, useState } from "react";

import { type Page, textOfPage } from "@packages/domain/attachment/page";
import { proposeTask } from "@packages/domain/draft/proposeTask";
import type { ReadingContext } from "@packages/domain/suggestion/dates/readingContext";
import type { PageText } from "@packages/domain/suggestion/document/document";
import { suggestTask } from "@packages/domain/suggestion/suggestTask";

import { useStable } from "../../hooks/useStable";

type Sources = { text: string; pages: Page[]; isReading: boolean };

// Up to this many pages are weighed quickly enough to follow each key.
const FEW_PAGES = 2;
const TYPING_PAUSE_MS = 700;

/** Whether a long letter's text has only just been corrected. */
function useIsCorrecting(latest: PageText[], weighed: PageText[]): boolean {
  const [pausedAt, setPausedAt] = useState(latest);
  const isCorrected =
    latest !== weighed &&
    latest.length > FEW_PAGES &&
    latest.length === weighed.length &&
    latest.every(({ lines }, index) => lines && lines === weighed[index]?.lines);
  useEffect(() => {
    if (!isCorrected) return;
    const timer = setTimeout(() => setPausedAt(latest), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isCorrected, latest]);
  return isCorrected && pausedAt !== latest;
}

/** A letter is weighed after its first page and after its last, and not after each of thirty. */
export function useProposal({ text, pages, isReading }: Sources, latestContext: ReadingContext) {
  const context = useStable(latestContext);
  const latest = useMemo(() => pages.map(textOfPage), [pages]);
  const weighed = useRef(latest);
  const isTyping = useIsCorrecting(latest, weighed.current);
  const waits = isTyping || (isReading && weighed.current.some((page) => page.text));
  if (!waits) weighed.current = latest;

  const input = useStable(weighed.current);
  const texts = useDeferredValue(input);
  const words = useDeferredValue(text);
  const ofPages = useMemo(
    () => (texts.length > 0 ? suggestTask(texts, context) : null),
    [texts, context],
  );
  const proposal = useMemo(() => proposeTask(words, ofPages, context), [words, ofPages, context]);
  return { ...proposal, isBehind: isTyping || texts !== input || words !== text };
}
