import { useState } from "react";

import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { textOfPage } from "@packages/domain/attachment/page";
import { suggestSteps } from "@packages/domain/stepOffer/suggestSteps";
import { suggestTask } from "@packages/domain/suggestion/suggestTask";
import { momentAt } from "@packages/domain/time/timeZone";

import { useCore } from "../../hooks/useCore";

/** `offered` is undefined until steps are asked for, and then holds those that the pages suggest. */
export function useStepOffer() {
  const { clock, region } = useCore().ports;
  const [offered, setOffered] = useState<string[]>();

  function offerFor({ pages, createdAt }: TaskDetail) {
    const texts = pages.filter(({ partText }) => partText === null).map(textOfPage);
    const context = { now: momentAt(createdAt, clock.timeZone()), locale: region().tag };
    setOffered(texts.length > 0 ? suggestSteps(suggestTask(texts, context).document, texts) : []);
  }
  return { offered, offerFor };
}
