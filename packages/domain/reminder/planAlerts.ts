import { DAY_MS, type Instant } from "../time/wallTime";
import { createNagger } from "./nags";
import {
  type Alert,
  type AlertContext,
  type RemindedTask,
  repeatRunsOutAt,
  timedAlerts,
} from "./taskAlerts";

export const PENDING_MAX = 64;
const NEAR_MS = 14 * DAY_MS;
const NAG_RESERVE = 12;
const NAG_SHARE = 32;

export type AlertPlan<Task> = {
  /** Nearest first. */
  alerts: Alert<Task>[];
  /** When the first alert that was left out would have come. */
  noticeAt: Instant | null;
};

const byTime = (a: { at: Instant }, b: { at: Instant }) => a.at - b.at;

/** What the one at `position` gets when `slots` go round `takers` in turn. */
const shareOf = (slots: number, takers: number, position: number) =>
  position < takers ? Math.ceil((slots - position) / takers) : 0;

/**
 * Chooses the notifications that the system's 64 slots should hold. Nearest-first alone would let
 * one nagging task push all others out, so it applies within classes: near reminders, near nags,
 * later reminders, more nags.
 */
export function planAlerts<Task extends RemindedTask>(
  tasks: Task[],
  context: AlertContext,
): AlertPlan<Task> {
  const timedByTask = tasks.map((task) => ({ task, own: timedAlerts(task, context) }));
  const timed = timedByTask.flatMap(({ own }) => own).sort(byTime);
  const naggers = timedByTask
    .flatMap(({ task, own }) => createNagger(task, own, context) ?? [])
    .sort((a, b) => byTime(a.first, b.first));
  const runsOutAt = tasks.reduce(
    (earliest, task) => Math.min(earliest, repeatRunsOutAt(task, context)),
    Infinity,
  );
  if (timed.length <= PENDING_MAX && naggers.length === 0 && runsOutAt === Infinity)
    return { alerts: timed, noticeAt: null };

  let free = PENDING_MAX - 1;
  const claim = (wanted: number) => {
    const granted = Math.min(wanted, free);
    free -= granted;
    return granted;
  };
  const isNear = ({ at }: Alert<Task>) => at <= context.now.instant + NEAR_MS;
  const nearNaggers = naggers.filter(({ first }) => isNear(first)).length;
  const reserved = claim(nearNaggers > 0 ? NAG_RESERVE : 0);
  const nearTimed = claim(timed.filter(isNear).length);
  const nearNags = reserved + claim(nearNaggers > 0 ? NAG_SHARE - reserved : 0);
  const timedCount = nearTimed + claim(timed.length - nearTimed);

  const alerts = timed.slice(0, timedCount);
  let noticeAt = Math.min(runsOutAt, timed[timedCount]?.at ?? Infinity);
  for (const [position, nagger] of naggers.entries()) {
    const nags = nagger.take(
      shareOf(nearNags, nearNaggers, position) + shareOf(free, naggers.length, position),
    );
    alerts.push(...nags.alerts);
    noticeAt = Math.min(noticeAt, nags.firstLeftOutAt);
  }
  return { alerts: alerts.sort(byTime), noticeAt };
}

/** When a task next reminds, if it does. */
export function nextAlertAt(task: RemindedTask, context: AlertContext): Instant | null {
  const timed = timedAlerts(task, context);
  const nagger = createNagger(task, timed, context);
  return (nagger ? [...timed, nagger.first] : timed).sort(byTime)[0]?.at ?? null;
}
