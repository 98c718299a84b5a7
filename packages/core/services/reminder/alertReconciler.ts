import { NOTICE_ID } from "@packages/domain/reminder/notificationId";
import { type Moment, instantOf, momentAt } from "@packages/domain/time/timeZone";
import { DAY_MS } from "@packages/domain/time/wallTime";
import type { LocalNotification, Notifier } from "@packages/platform/notifier";
import type { Unsubscribe } from "@packages/platform/subscription";

import { createEmitter } from "../../lib/emitter";
import { readCurrentIds } from "../../queries/reminder/currentNotifications";
import { readWantedNotifications } from "../../queries/reminder/wantedNotifications";
import { readTranslator } from "../../queries/settings/translator";
import { readDated } from "../../queries/today/todayQuery";
import { badgeSetting } from "../../rows/reminder/reminderSettings";
import { reminders, snoozes } from "../../rows/reminder/reminderTables";
import { readSetting } from "../../rows/settings/setting";
import { settings } from "../../rows/settings/settingTables";
import { syncLinks } from "../../rows/sync/syncTables";
import { tasks } from "../../rows/task/taskTables";
import { currentMoment } from "../../store/store";
import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";
import { notifierLabels } from "./showTaskNotification";

const REFILL_LEAD_MS = 30_000;

const fingerprint = ({ id, at, body }: LocalNotification) =>
  JSON.stringify([id, at, body.title, body.text, body.needsProof, body.zone]);

/** After a journey east, the clock can be past the time of one that is still waiting. */
const isSkipped = ({ at, body: { zone } }: LocalNotification, now: Moment) =>
  zone !== undefined && zone !== now.zone && instantOf(momentAt(at, zone), now.zone) <= now.instant;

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

  /** While the app runs, it fills the slots again before the notice would ask to open it. */
  function refillBefore(notice: LocalNotification | undefined): void {
    cancelRefill?.();
    const wait = (notice?.at ?? 0) - REFILL_LEAD_MS - clock.now();
    // The run at midnight sees to a later one.
    if (wait > 0 && wait < 2 * DAY_MS) cancelRefill = clock.after(wait, refills.emit);
  }

  return {
    tables: [tasks, reminders, snoozes, settings, syncLinks],
    listen: refills.subscribe,
    async run() {
      // "Now" is taken after these, so one that fires in between is never scheduled again.
      const [pending, delivered] = await Promise.all([notifier.pending(), notifier.delivered()]);
      const { t, wanted, late, currentIds, badge } = await store.read(async (db) => {
        const now = currentMoment(clock);
        const translator = await readTranslator(db, ports.region());
        const wanted = await readWantedNotifications(db, now, translator);
        const late = pending.filter(
          (each) =>
            each.at <= now.instant ||
            (isSkipped(each, now) && !wanted.some(({ id }) => id === each.id)),
        );
        return {
          t: translator.t,
          late,
          wanted,
          currentIds: await readCurrentIds(db, [...delivered, ...late]),
          badge: (await readSetting(db, badgeSetting))
            ? (await readDated(db, now.date, 0, now.time)).toDoCount
            : 0,
        };
      });

      const isUnseen = ({ id, at }: LocalNotification) =>
        !delivered.some((shown) => shown.id === id && shown.at === at);

      await notifier.setLabels(notifierLabels(t));
      // Android holds an inexact alarm back, and loses all in a force stop. Those are shown now.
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
      refillBefore(wanted.find(({ id }) => id === NOTICE_ID));
    },
  };
}
