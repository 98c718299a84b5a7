import { createEmitter } from "@packages/core/lib/emitter";
import { dueFromText } from "@packages/domain/due/due";
import { instantOf } from "@packages/domain/time/timeZone";
import type { Instant } from "@packages/domain/time/wallTime";
import type { Clock } from "@packages/platform/clock";

export type FakeClock = Clock & {
  /** Lets time pass, firing timers in order. */
  advance(milliseconds: number): void;
  /** Sets the clock, as a person would. Timers passed on the way fire. */
  set(instant: Instant): void;
  setZone(zone: string): void;
};

/** Takes a wall time such as "2027-01-07T16:00", or a date for its midnight. */
export function instantOfText(wallTime: string, zone: string): Instant {
  const { date, time } = dueFromText(wallTime);
  return instantOf({ date, time: time ?? "00:00" }, zone);
}

export function createFakeClock(start: Instant, startZone: string): FakeClock {
  const jumps = createEmitter();
  const timers = new Set<{ at: Instant; callback: () => void }>();
  let now = start;
  let zone = startZone;

  function moveTo(target: Instant): void {
    for (;;) {
      const [next] = [...timers].filter((timer) => timer.at <= target).sort((a, b) => a.at - b.at);
      if (!next) break;
      timers.delete(next);
      now = Math.max(now, next.at);
      next.callback();
    }
    // Real timers count time that has passed, so setting the clock back doesn't delay them.
    if (target < now) for (const timer of timers) timer.at -= now - target;
    now = target;
  }

  return {
    now: () => now,
    timeZone: () => zone,
    after(milliseconds, callback) {
      const timer = { at: now + milliseconds, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    onJump: jumps.subscribe,
    advance: (milliseconds) => moveTo(now + milliseconds),
    set(instant) {
      moveTo(instant);
      jumps.emit();
    },
    setZone(next) {
      zone = next;
      jumps.emit();
    },
  };
}
