import { wallTimeSchema } from "@packages/domain/due/dueSchema";
import { quietHoursSchema } from "@packages/domain/reminder/quietHours";
import { reminderSetSchema } from "@packages/domain/reminder/reminderSet";
import { z } from "zod";

import type { Db } from "../../store/store";
import { defineSetting, readSetting } from "../settings/setting";

export const defaultRemindersSetting = defineSetting("defaultReminders", () => reminderSetSchema, {
  offsets: [0],
  nagEveryMinutes: null,
});
export const quietHoursSetting = defineSetting(
  "quietHours",
  () => quietHoursSchema.nullable(),
  null,
);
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
