import { cameEarly, timeIn } from "@packages/domain/reminder/notificationTime";
import { DAY_MS } from "@packages/domain/time/wallTime";
import type { LocalNotification, Notifier } from "@packages/platform/notifier";
import type { Unsubscribe } from "@packages/platform/subscription";

import { createEmitter } from "../../lib/emitter";
import { readCurrentIds } from "../../queries/reminder/currentNotifications";
import { readWantedNotifications } from "../../queries/reminder/wantedNotifications";
import { readTranslator } from "../../queries/settings/translator";
import { countToDo } from "../../queries/today/todayQuery";
import { badgeSetting } from "../../rows/reminder/reminderSettings";
import { readSetting } from "../../rows/settings/setting";
import { currentMoment } from "../../store/store";
import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";
import { notifierLabels } from "./showTaskNotification";

const REFILL_LEAD_MS = 30_000;

const fingerprint = ({ id, at, body }: LocalNotification) =>
  JSON.stringify([id, at, body.title, body.text, body.needsProof, body.zone]);

/** Cancels first, so that the system's cap is never passed, then schedules the nearest first. */
async function applyDifference(
  notifier: Notifier,
  pending: LocalNotification[],
  wanted: LocalNotification[],
): Promise<void> {
  const wantedIds = new Set(wanted.map(({ id }) => id));
  for (const { id } of pending) if (!wantedIds.has(id)) await notifier.cancel(id);
  const scheduled = new Set(pending.map(fingerprint));
  for (const { id, at, body } of wanted.filter((each) => !scheduled.has(fingerprint(each))))
    if ((await notifier.schedule(id, at, body)) === "denied") return;
}

/** Keeps the pending notifications, the delivered ones and the badge in step with the tasks. */
export function createAlertReconciler({ ports, store }: Core): Reconciler {
  const { notifier, clock } = ports;
  const refills = createEmitter();
  let cancelRefill: Unsubscribe | undefined;

  /** While the app runs, it fills the slots again before a notice would ask to open it. */
  function refillBefore(notices: LocalNotification[]): void {
    cancelRefill?.();
    const wait = Math.min(...notices.map(({ at }) => at)) - REFILL_LEAD_MS - clock.now();
    // The run at midnight sees to a later one.
    if (wait > 0 && wait < 2 * DAY_MS) cancelRefill = clock.after(wait, refills.emit);
  }

  return {
    listen: refills.subscribe,
    async run() {
      // "Now" is taken after these, so one that fires in between is never scheduled again.
      const [pending, delivered] = await Promise.all([notifier.pending(), notifier.delivered()]);
      const now = currentMoment(clock);
      // Android holds an inexact alarm back and loses all in a force stop, and a journey east skips times.
      const late = pending.filter((each) => timeIn(now.zone, each) <= now.instant);
      const shown = delivered.filter((each) => !cameEarly(each, now));
      const { t, wanted, currentIds, badge } = await store.read(async (db) => {
        const translator = await readTranslator(db, ports.region());
        return {
          t: translator.t,
          wanted: await readWantedNotifications(db, now, translator),
          currentIds: await readCurrentIds(db, [...shown, ...late], now.zone),
          badge: (await readSetting(db, badgeSetting))
            ? await countToDo(db, now.date, now.time)
            : 0,
        };
      });

      const isUnseen = ({ id, at }: LocalNotification) =>
        !shown.some((each) => each.id === id && each.at === at);

      await notifier.setLabels(notifierLabels(t));
      for (const notification of late) {
        const { id, at, body } = notification;
        await notifier.cancel(id);
        if (currentIds.has(id) && isUnseen(notification))
          await notifier.schedule(id, Math.min(at, clock.now()), body);
      }
      const waiting = pending.filter((notification) => !late.includes(notification));
      await applyDifference(notifier, waiting, wanted.filter(isUnseen));
      for (const { id } of delivered) if (!currentIds.has(id)) await notifier.dismiss(id);
      await notifier.setBadge(badge);
      refillBefore(wanted.filter(({ body }) => !body.target));
    },
  };
}
