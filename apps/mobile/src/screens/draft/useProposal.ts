import { useDeferredValue, useMemo, useRef } from "react";

import { type Page, textOfPage } from "@packages/domain/attachment/page";
import { findOffers } from "@packages/domain/draft/findOffers";
import { proposeTask } from "@packages/domain/draft/proposeTask";
import type { ReadingContext } from "@packages/domain/suggestion/dates/readingContext";
import type { PageText } from "@packages/domain/suggestion/document/document";

import { usePausable } from "../../hooks/usePausable";
import { useStable } from "../../hooks/useStable";

type Sources = { text: string; pages: Page[]; isReading: boolean };

/** A letter is weighed after its first page and after its last, and not after each of thirty. */
export function useProposal({ text, pages, isReading }: Sources, latestContext: ReadingContext) {
  const context = useStable(latestContext);
  const weighed = useRef<PageText[]>([]);
  const waits = isReading && weighed.current.some((page) => page.text);
  if (!waits) weighed.current = pages.map(textOfPage);

  const input = useStable({ pages: weighed.current, context });
  const { result: offers, isBehind } = usePausable(findOffers, pages[0] ? input : null);
  const isSuggesting = useRef(false);
  isSuggesting.current = isReading || (isBehind && (isSuggesting.current || !offers));

  const ofPages = offers?.suggestion ?? null;
  const words = useDeferredValue(text);
  const proposal = useMemo(() => proposeTask(words, ofPages, context), [words, ofPages, context]);
  return {
    ...proposal,
    offers,
    isSuggesting: isSuggesting.current,
    isBehind: isBehind || words !== text,
  };
}
