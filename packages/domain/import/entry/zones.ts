import { findIana } from "windows-iana";

import type { Due } from "../../due/due";
import { instantOf, momentAt } from "../../time/timeZone";
import type { Instant } from "../../time/wallTime";
import { remembering } from "./remembering";

/** Turns a date of the file into one on the phone's clock. A whole day stays that day. */
export type ToLocal = (due: Due) => Due;

function isZone(name: string): boolean {
  try {
    momentAt(0, name);
    return true;
  } catch {
    return false;
  }
}

const AREAS = ["Europe", "America", "Asia", "Australia", "Africa"];

/** The IANA zone for "/mozilla.org/1/Europe/Rome", "W. Europe Standard Time" or "Berlin, Rome, Vienna". */
export const findZone = remembering((name): string | undefined => {
  const path = name.split("/");
  const windowsName = name.replace(/.*\b(\w+) Time \(US .*/, "$1 Standard Time");
  const city = /, (\w+)$/.exec(name)?.[1];
  const candidates = [
    ...findIana(windowsName, "001"),
    ...[3, 2].map((length) => path.slice(-length).join("/")),
    ...(city ? AREAS.map((area) => `${area}/${city}`) : []),
  ];
  return candidates.filter(Boolean).find(isZone);
});

export function dueAt(instant: Instant, zone: string): Due {
  const { date, time } = momentAt(instant, zone);
  return { date, time };
}

export const betweenZones =
  (from: string, to: string): ToLocal =>
  ({ date, time }) =>
    time && from !== to ? dueAt(instantOf({ date, time }, from), to) : { date, time };
