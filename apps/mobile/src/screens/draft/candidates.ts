import { allDay, isSameDue } from "@packages/domain/due/due";
import type { DueCandidate } from "@packages/domain/suggestion/deadlines/offeredDates";
import { type WallDate, addDays } from "@packages/domain/time/wallTime";

import type { DraftState } from "./useDraft";

export type DueChoice = Pick<DueCandidate, "due" | "role" | "wasDue" | "isAtOnce">;

const dueCandidates = ({ suggestion }: DraftState) =>
  [suggestion.due ?? [], suggestion.otherDues].flat();

/** Where in the text the draft's date came from, unless the person picked their own. */
export const chosenDueCandidate = (state: DraftState) =>
  dueCandidates(state).find(({ due }) => isSameDue(due, state.draft.due));

export const chosenTitleCandidate = ({ suggestion, draft }: DraftState) =>
  [suggestion.title, ...suggestion.otherTitles].find(
    (candidate) => candidate?.text === draft.title,
  );

/** The dates in the text, or today and tomorrow when it has none, and the one that was picked. */
export function dueChoices(state: DraftState, today: WallDate): DueChoice[] {
  const found = dueCandidates(state);
  const offered =
    found.length > 0 ? found : [today, addDays(today, 1)].map((date) => ({ due: allDay(date) }));
  const { due } = state.draft;
  return due && !offered.some((each) => isSameDue(each.due, due)) ? [{ due }, ...offered] : offered;
}
