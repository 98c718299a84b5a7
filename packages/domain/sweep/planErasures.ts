import { DAY_MS, type Instant } from "../time/wallTime";

/** `noticedAt` is when a sweep first found that it could go, or null when the user asked. */
export type PendingErasure = {
  subject: string;
  noticedAt: Instant | null;
  launchId: string | null;
};

/**
 * One launch can be wrong about the time, or about what is in use. So of what seems `disposable`,
 * only that goes which another launch found so too, a day or more ago, and no sweep has doubted since.
 */
export function planErasures(
  disposable: string[],
  pending: PendingErasure[],
  { now, launchId }: { now: Instant; launchId: string },
) {
  const isDisposable = new Set(disposable);
  // What a clock that was ahead has noticed is noticed anew.
  const stands = ({ subject, noticedAt }: PendingErasure) =>
    isDisposable.has(subject) && (noticedAt ?? now) <= now;
  const isConfirmed = (each: PendingErasure) =>
    each.noticedAt === null || (each.launchId !== launchId && each.noticedAt <= now - DAY_MS);
  const standing = pending.filter(stands);
  const known = new Set(standing.map(({ subject }) => subject));

  return {
    erase: standing.filter(isConfirmed).map(({ subject }) => subject),
    forget: pending.filter((each) => !stands(each)).map(({ subject }) => subject),
    notice: disposable
      .filter((subject) => !known.has(subject))
      .map((subject) => ({ subject, noticedAt: now, launchId })),
  };
}
