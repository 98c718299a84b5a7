import type { Due } from "../task/due";
import type { WallClock } from "../time/wallTime";
import { suggestTask } from "./suggestTask";

/** One typed line, split into its date and the rest. Unlike a suggested title, the rest is never cut. */
export function readTypedTask(
  text: string,
  context: { now: WallClock; locale: string },
): { title: string; due: Due | null } {
  const { due } = suggestTask({ text }, context);
  const title = due ? text.replace(due.phrase, "").trim() : "";
  return due && title ? { title, due: due.due } : { title: text, due: null };
}
