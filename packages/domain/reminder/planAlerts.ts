import { DAY_MS, type Instant } from "../time/wallTime";
import { dailyNagAfter, nagAfter } from "./nags";
import {
  type Alert,
  type AlertContext,
  type RemindedTask,
  byTime,
  reminderAfter,
} from "./taskAlerts";

export const PENDING_MAX = 64;
const NAGS_KEPT = 12;
const NEAR_MS = 14 * DAY_MS;
const DAILY_NAGS_MS = 7 * DAY_MS;

/** Asks to open the app, when the first of these that was left out would have come. */
export type Notice = { about: "nags" | "reminders"; at: Instant };

export type AlertPlan<Task> = {
  /** Nearest first. */
  alerts: Alert<Task>[];
  notices: Notice[];
};

/**
 * Chooses the notifications that the system's 64 slots should hold, for an app that stays closed.
 * An alert that `isGivenElsewhere`, as by the calendar, takes no slot.
 */
export function planAlerts<Task extends RemindedTask>(
  tasks: Task[],
  context: AlertContext,
  isGivenElsewhere: (alert: Alert<Task>) => boolean = () => false,
): AlertPlan<Task> {
  type Found = Alert<Task> | null;

  /** Merges the tasks' endless alerts, up to one more than there are slots. */
  function nearest(firsts: Found[], following: (alert: Alert<Task>) => Found): Alert<Task>[] {
    const waiting = firsts.filter((alert) => alert !== null).sort(byTime);
    const found: Alert<Task>[] = [];
    for (
      let alert = waiting.shift();
      alert && found.length <= PENDING_MAX;
      alert = waiting.shift()
    ) {
      if (!isGivenElsewhere(alert)) found.push(alert);
      const next = following(alert);
      if (!next) continue;
      const place = waiting.findIndex(({ at }) => at > next.at);
      waiting.splice(place < 0 ? waiting.length : place, 0, next);
    }
    return found;
  }

  const now = context.now.instant;
  const isNear = ({ at }: Alert<Task>) => at <= now + NEAR_MS;
  const reminders = nearest(
    tasks.map((task) => reminderAfter(task, now, context)),
    ({ task, at }) => reminderAfter(task, at, context),
  );
  // A nag after this could get no slot, and the notice about reminders comes before it.
  const until = Math.max(now + NEAR_MS, reminders[PENDING_MAX]?.at ?? Infinity);
  const nagging = { ...context, until };
  const firstNags = tasks.map((task) => nagAfter(task, now, nagging));
  const nags = nearest(firstNags, ({ task, at }) => nagAfter(task, at, nagging));
  const thinned = { ...context, until: Math.min(until, (nags[0]?.at ?? now) + DAILY_NAGS_MS) };
  const dailyNags = nearest(firstNags, (nag) => dailyNagAfter(nag, thinned));
  const keptNags = nags.slice(0, NAGS_KEPT);

  return fillSlots({ nags, reminders }, [
    ...keptNags.filter(isNear),
    ...reminders.filter(isNear),
    ...[...reminders, ...keptNags, ...dailyNags].sort(byTime),
    ...nags,
  ]);
}

/** Takes the `ranked` alerts in order, and leaves room for a notice about each kind that runs out. */
function fillSlots<Task>(
  owed: Record<Notice["about"], Alert<Task>[]>,
  ranked: Alert<Task>[],
): AlertPlan<Task> {
  const alerts: Alert<Task>[] = [];
  const isLeftOut = ({ task, at }: Alert<Task>) =>
    !alerts.some((alert) => alert.at === at && alert.task === task);
  for (const alert of ranked)
    if (alerts.length < PENDING_MAX && isLeftOut(alert)) alerts.push(alert);

  for (; ; alerts.pop()) {
    const notices = (["nags", "reminders"] as const).flatMap((about) => {
      const missed = owed[about].find(isLeftOut);
      return missed ? { about, at: missed.at } : [];
    });
    if (alerts.length + notices.length <= PENDING_MAX)
      return { alerts: alerts.sort(byTime), notices };
  }
}

/** When a task next reminds, if it does. */
export function nextAlertAt(task: RemindedTask, context: AlertContext): Instant | null {
  const now = context.now.instant;
  const reminder = reminderAfter(task, now, context);
  const nag = nagAfter(task, now, { ...context, until: reminder?.at ?? Infinity });
  return (nag ?? reminder)?.at ?? null;
}
