import { useDeferredValue, useMemo, useRef } from "react";

import { type Page, textOfPage } from "@packages/domain/attachment/page";
import { proposeTask } from "@packages/domain/draft/proposeTask";
import type { ReadingContext } from "@packages/domain/suggestion/dates/readingContext";
import { suggestTask } from "@packages/domain/suggestion/suggestTask";

import { useStable } from "../../hooks/useStable";

type Sources = { text: string; pages: Page[]; isReading: boolean };

/** A letter is weighed after its first page and after its last, and not after each of thirty. */
export function useProposal({ text, pages, isReading }: Sources, latestContext: ReadingContext) {
  const context = useStable(latestContext);
  const latest = useMemo(() => pages.map(textOfPage), [pages]);
  const weighed = useRef(latest);
  if (!isReading || !weighed.current.some((page) => page.text)) weighed.current = latest;

  const input = useStable(weighed.current);
  const texts = useDeferredValue(input);
  const words = useDeferredValue(text);
  const ofPages = useMemo(
    () => (texts.length > 0 ? suggestTask(texts, context) : null),
    [texts, context],
  );
  const proposal = useMemo(() => proposeTask(words, ofPages, context), [words, ofPages, context]);
  return { ...proposal, isBehind: texts !== input || words !== text };
}
