import { instantOf, momentAt } from "../../time/timeZone";
import type { FoundDate } from "./findDates";

/** "11am PST" as the phone's own clock shows it. */
export function inOwnZone(found: FoundDate, ownZone: string | undefined): FoundDate {
  const { due } = found;
  if (!ownZone || !due.time) return found;
  const named = found.phrases.find(({ last }) => last.ends.zone)?.last.ends.zone?.is.zone?.value;
  if (!named) return found;
  const { date, time } = momentAt(instantOf({ date: due.date, time: due.time }, named), ownZone);
  return { ...found, due: { date, time } };
}
