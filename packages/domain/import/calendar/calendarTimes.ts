import ICAL from "ical.js";

import type { Due } from "../../due/due";
import { memoize } from "../../lib/memoize";
import { wallClockAt } from "../../time/timeZone";
import { wallToMillis } from "../../time/wallTime";
import { existingDue } from "../entry/existingDue";
import { type ToLocal, betweenZones, findZone } from "../entry/zones";
import { type Component, type Property, textOf } from "./parseCalendar";

export type CalendarTime = { written: Due; local: Due; toLocal: ToLocal; unknownZone?: string };
export type TimeReader = (property?: Property) => CalendarTime[];

const TIME = /^(\d{4})-(\d\d)-(\d\d)(?:T(\d\d):(\d\d):\d*(Z)?)?/;

function byDefinition(definition: Component, zone: string): ToLocal {
  const timezone = new ICAL.Timezone(new ICAL.Component(definition));
  return ({ date, time }) => {
    if (!time) return { date, time };
    const seconds = timezone.utcOffset(ICAL.Time.fromDateTimeString(`${date}T${time}:00`));
    return wallClockAt(wallToMillis({ date, time }) - seconds * 1000, zone);
  };
}

/** Reads a property's dates. A zone is known by its name, or else by the file's own definition. */
export function createTimeReader(components: Component[], zone: string): TimeReader {
  const floating = betweenZones(zone, zone);
  const definitions = components.filter(([name, , rules]) => name === "vtimezone" && rules[0]);
  const clockOf = memoize((name) => {
    const known = findZone(name);
    if (known) return betweenZones(known, zone);
    const definition = definitions.find((each) => textOf(each, "tzid") === name);
    return definition && byDefinition(definition, zone);
  });

  function read(value: unknown, tzid?: string): CalendarTime | [] {
    const match = TIME.exec(String(value));
    const written = match && existingDue(match.slice(1, match[4] ? 6 : 4).map(Number));
    if (!written) return [];
    const name = written.time && (match[6] ? "UTC" : tzid);
    const toLocal = name ? clockOf(name) : floating;
    try {
      if (toLocal) return { written, toLocal, local: toLocal(written) };
    } catch {
      // A damaged definition is as good as none.
    }
    return { written, toLocal: floating, local: written, unknownZone: tzid };
  }

  return (property) => property?.slice(3).flatMap((value) => read(value, property[1].tzid)) ?? [];
}
