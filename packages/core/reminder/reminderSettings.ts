import { type QuietHours, quietHoursSchema } from "@packages/domain/reminder/quietHours";
import { type ReminderSet, reminderSetSchema } from "@packages/domain/reminder/reminderSet";
import { wallTimeSchema } from "@packages/domain/task/dueSchema";
import { z } from "zod";

import { requirePro } from "../pro/proGate";
import { defineSetting, readSetting, writeSetting } from "../settings/setting";
import type { Db, Tx } from "../store/store";
import { requireProForCustom } from "./reminderRows";

const defaultRemindersSetting = defineSetting("defaultReminders", () => reminderSetSchema, {
  offsets: [0],
  nagEveryMinutes: null,
});
const quietHoursSetting = defineSetting("quietHours", () => quietHoursSchema.nullable(), null);
export const allDayTimeSetting = defineSetting("allDayReminderTime", () => wallTimeSchema, "09:00");
export const badgeSetting = defineSetting("badge", () => z.boolean(), true);

export const readDefaultReminders = (db: Db) => readSetting(db, defaultRemindersSetting);

export async function readAlertTimes(db: Db) {
  const [allDayTime, quietHours] = await Promise.all([
    readSetting(db, allDayTimeSetting),
    readSetting(db, quietHoursSetting),
  ]);
  return { allDayTime, quietHours };
}

export async function readReminderSettings(db: Db) {
  const [defaults, times, hasBadge] = await Promise.all([
    readDefaultReminders(db),
    readAlertTimes(db),
    readSetting(db, badgeSetting),
  ]);
  return { defaults, ...times, hasBadge };
}

export type ReminderSettings = Awaited<ReturnType<typeof readReminderSettings>>;

export async function setDefaultReminders(tx: Tx, next: ReminderSet): Promise<void> {
  await requireProForCustom(tx.db, [next], await readDefaultReminders(tx.db));
  await writeSetting(tx, defaultRemindersSetting, next);
}

export async function setQuietHours(tx: Tx, hours: QuietHours | null): Promise<void> {
  if (hours) await requirePro(tx.db, "customise");
  await writeSetting(tx, quietHoursSetting, hours);
}
