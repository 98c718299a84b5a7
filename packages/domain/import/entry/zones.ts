import type { Due } from "../../due/due";
import { memoize } from "../../lib/memoize";
import { instantOf, momentAt, wallClockAt } from "../../time/timeZone";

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

/** Outlook defines its zone in the file. Other senders only name it, and these are the usual ones. */
const WINDOWS_ZONES = new Map([
  ["GMT", "Europe/London"],
  ["W. Europe", "Europe/Berlin"],
  ["Romance", "Europe/Paris"],
  ["Central Europe", "Europe/Budapest"],
  ["Central European", "Europe/Warsaw"],
  ["FLE", "Europe/Helsinki"],
  ["GTB", "Europe/Bucharest"],
  ["Russian", "Europe/Moscow"],
  ["Atlantic", "America/Halifax"],
  ["Eastern", "America/New_York"],
  ["Central", "America/Chicago"],
  ["Mountain", "America/Denver"],
  ["US Mountain", "America/Phoenix"],
  ["Pacific", "America/Los_Angeles"],
  ["E. South America", "America/Sao_Paulo"],
  ["India", "Asia/Calcutta"],
  ["China", "Asia/Shanghai"],
  ["Singapore", "Asia/Singapore"],
  ["Tokyo", "Asia/Tokyo"],
  ["AUS Eastern", "Australia/Sydney"],
  ["New Zealand", "Pacific/Auckland"],
]);
const AREAS = ["Europe", "America", "Asia", "Australia", "Africa"];

/** The IANA zone for "/mozilla.org/1/Europe/Rome", "W. Europe Standard Time" or "Berlin, Rome, Vienna". */
export const findZone = memoize((name): string | undefined => {
  const path = name.split("/");
  const windowsName = /^(?:\(.*?\) )?(.+?) (?:Standard |Daylight )?Time\b/.exec(name)?.[1] ?? "";
  const city = /, (\w+)$/.exec(name)?.[1];
  const candidates = [
    WINDOWS_ZONES.get(windowsName) ?? "",
    ...[3, 2].map((length) => path.slice(-length).join("/")),
    ...(city ? AREAS.map((area) => `${area}/${city}`) : []),
  ];
  return candidates.filter(Boolean).find(isZone);
});

export const betweenZones =
  (from: string, to: string): ToLocal =>
  ({ date, time }) =>
    time && from !== to ? wallClockAt(instantOf({ date, time }, from), to) : { date, time };
