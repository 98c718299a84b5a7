import type { Instant } from "@packages/domain/time/wallTime";

import { type FakeClock, createFakeClock } from "../../test/fakeClock";
import { rememberedState } from "../panel/rememberedState";

const TICK_MS = 20;

export const useClockState = rememberedState("clock", {
  offset: 0,
  stoppedAt: null as Instant | null,
  zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
});

function shownTime(): Instant {
  const { offset, stoppedAt } = useClockState.getState();
  return stoppedAt ?? Date.now() + offset;
}

const fake = createFakeClock(shownTime(), useClockState.getState().zone);
setInterval(() => fake.advance(shownTime() - fake.now()), TICK_MS);

const remember = (instant: Instant, isStopped: boolean) =>
  useClockState.setState({ offset: instant - Date.now(), stoppedAt: isStopped ? instant : null });

export const setClockStopped = (isStopped: boolean) => remember(fake.now(), isStopped);

function set(instant: Instant): void {
  remember(instant, useClockState.getState().stoppedAt !== null);
  fake.set(instant);
}

/** The tests' clock, kept moving by real time. */
export const devClock: FakeClock = {
  ...fake,
  set,
  advance: (milliseconds) => set(fake.now() + milliseconds),
  setZone(zone) {
    useClockState.setState({ zone });
    fake.setZone(zone);
  },
};
