import { useState } from "react";

import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { textOfPage } from "@packages/domain/attachment/page";
import { suggestSteps } from "@packages/domain/stepOffer/suggestSteps";
import { findSuggestion } from "@packages/domain/suggestion/suggestTask";
import { withPauses } from "@packages/domain/time/pausable";
import { momentAt } from "@packages/domain/time/timeZone";

import { useCore } from "../../hooks/useCore";

/** `offered` is undefined until steps are asked for, and then holds those that the pages suggest. */
export function useStepOffer() {
  const { clock, region } = useCore().ports;
  const [offered, setOffered] = useState<string[]>();

  async function offerFor({ pages, createdAt }: TaskDetail) {
    const texts = pages.filter(({ partText }) => partText === null).map(textOfPage);
    const context = { now: momentAt(createdAt, clock.timeZone()), locale: region().tag };
    if (texts.length === 0) return setOffered([]);
    const { document } = await withPauses(findSuggestion(texts, context));
    setOffered(suggestSteps(document, texts));
  }
  return { offered, offerFor };
}
