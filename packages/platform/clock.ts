import type { Instant } from "@packages/domain/time/wallTime";

import type { Subscribe, Unsubscribe } from "./subscription";

export type Clock = {
  now(): Instant;
  /** An IANA name. */
  timeZone(): string;
  after(milliseconds: number, callback: () => void): Unsubscribe;
  /** The time was set, or the zone changed. */
  onJump: Subscribe;
};
