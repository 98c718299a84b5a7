import { useEffect } from "react";

import { startDrafts } from "@packages/core/services/draft/startDrafts";
import type { PageImage } from "@packages/core/services/page/pageImage";

import { reviewDrafts } from "../../components/draft/draftQueue";
import { useCore } from "../../hooks/useCore";
import type { ScreenProps } from "../../navigation/routes";
import { askIfOneLetter } from "./askIfOneLetter";

export function useCapture({ route, navigation }: ScreenProps<"Capture">) {
  const core = useCore();
  const { recognizer, region } = core.ports;
  // The models load while the person aims, so a launch that only ticks a task never pays for them.
  useEffect(() => void recognizer.warmUp(region().tag), [recognizer, region]);

  async function review(all: PageImage[]) {
    const isOneFile = all.length === 1 || all.every((image) => image.originalPath);
    const isOneLetter = isOneFile || (await askIfOneLetter(all.length));
    if (isOneLetter === undefined) return;
    const letters = isOneLetter ? [all] : all.map((image) => [image]);
    reviewDrafts(
      await startDrafts(
        core,
        letters.map((images) => ({ ...route.params, images })),
      ),
    );
  }

  return { review, type: () => navigation.replace("ReviewCapture", { ...route.params }) };
}
