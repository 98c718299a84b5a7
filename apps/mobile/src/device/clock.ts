import type { Clock } from "@packages/platform/clock";
import { getCalendars } from "expo-localization";

const CHECK_EVERY_MS = 30_000;

let knownZone: string | undefined;

function readZone(): string {
  const zone = getCalendars()[0].timeZone ?? "UTC";
  // On iOS, Hermes rejects names that phones really report, such as "US/Pacific", until a
  // formatter without a zone has shown it that this is the phone's own.
  if (zone !== knownZone) new Intl.DateTimeFormat();
  knownZone = zone;
  return zone;
}

export const createClock = (): Clock => ({
  now: Date.now,
  // Hermes keeps the zone that it started in, so the system is asked each time.
  timeZone: readZone,
  after(milliseconds, callback) {
    const timer = setTimeout(callback, milliseconds);
    return () => clearTimeout(timer);
  },
  // No event reaches JavaScript when the clock is set, so look for a gap.
  onJump(listener) {
    let last = { at: Date.now(), zone: readZone() };
    const timer = setInterval(() => {
      const previous = last;
      last = { at: Date.now(), zone: readZone() };
      const drift = Math.abs(last.at - previous.at - CHECK_EVERY_MS);
      if (last.zone !== previous.zone || drift > CHECK_EVERY_MS) listener();
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  },
});
