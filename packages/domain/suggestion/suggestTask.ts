import { casual } from "chrono-node/en";

import type { Box, RecognizedLine } from "../attachment/recognizedLine";
import type { Due } from "../task/due";
import { type WallClock, wallFromMillis, wallToMillis } from "../time/wallTime";

/** `boxes` say where on the photo it stands; they are empty without recognised lines. */
export type TitleCandidate = { text: string; boxes: Box[] };
export type DueCandidate = { due: Due; phrase: string; boxes: Box[] };

export type Suggestion = {
  title: TitleCandidate | null;
  due: DueCandidate | null;
  otherTitles: TitleCandidate[];
  otherDues: DueCandidate[];
};

export function suggestTask(
  { text }: { text: string; lines?: RecognizedLine[] },
  { now }: { now: WallClock; locale: string },
): Suggestion {
  const reference = { instant: new Date(wallToMillis(now)), timezone: 0 };
  const [found] = casual.parse(text, reference, { forwardDate: true });
  const wall = found && wallFromMillis(found.date().getTime());
  const line =
    text
      .replace(found?.text ?? "", "")
      .trim()
      .split("\n")[0] ?? "";
  const title = line.replace(/ (by|on|at)\s*$/i, "").slice(0, 80);
  return {
    title: title ? { text: title, boxes: [] } : null,
    due: wall
      ? {
          due: { date: wall.date, time: found.start.isCertain("hour") ? wall.time : null },
          phrase: found.text,
          boxes: [],
        }
      : null,
    otherTitles: [],
    otherDues: [],
  };
}
