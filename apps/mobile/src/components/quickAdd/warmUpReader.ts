import { warmUpSteps } from "@packages/domain/quickAdd/warmUpSteps";
import type { ReadingContext } from "@packages/domain/suggestion/dates/readingContext";

let isWarm = false;

/** For a field's focus: the word lists are built while the keyboard slides in, with gaps for taps. */
export async function warmUpReader(context: ReadingContext): Promise<void> {
  if (isWarm) return;
  isWarm = true;
  const pause = () => new Promise((resolve) => setTimeout(resolve));
  await pause();
  for (const step of warmUpSteps(context)) {
    step();
    await pause();
  }
}
