import { wallTimeSchema } from "@packages/domain/due/dueSchema";
import { quietHoursSchema } from "@packages/domain/reminder/quietHours";
import {
  type DueKind,
  reminderSetSchema,
  withEarlyWarnings,
} from "@packages/domain/reminder/reminderSet";
import { z } from "zod";

import type { Db } from "../../store/store";
import { defineSetting, readSetting } from "../settings/setting";

export const defaultRemindersSetting = defineSetting("defaultReminders", () => reminderSetSchema, {
  offsets: [0],
  nagEveryMinutes: null,
});
/** Until one is set, it follows the default above, with earlier warnings added. */
export const DOCUMENT_REMINDER_SETTINGS = {
  deadline: defineSetting("deadlineReminders", () => reminderSetSchema.nullable(), null),
  appointment: defineSetting("appointmentReminders", () => reminderSetSchema.nullable(), null),
};
export const quietHoursSetting = defineSetting(
  "quietHours",
  () => quietHoursSchema.nullable(),
  null,
);
export const allDayTimeSetting = defineSetting("allDayReminderTime", () => wallTimeSchema, "09:00");
export const badgeSetting = defineSetting("badge", () => z.boolean(), true);

export async function readDefaultReminders(db: Db, kind?: DueKind) {
  return kind
    ? (await readAllDefaultReminders(db)).documentDefaults[kind]
    : readSetting(db, defaultRemindersSetting);
}

export async function readAllDefaultReminders(db: Db) {
  const [defaults, deadline, appointment] = await Promise.all([
    readSetting(db, defaultRemindersSetting),
    readSetting(db, DOCUMENT_REMINDER_SETTINGS.deadline),
    readSetting(db, DOCUMENT_REMINDER_SETTINGS.appointment),
  ]);
  const documentDefaults = {
    deadline: deadline ?? withEarlyWarnings(defaults, "deadline"),
    appointment: appointment ?? withEarlyWarnings(defaults, "appointment"),
  };
  return { defaults, documentDefaults };
}

export async function readAlertTimes(db: Db) {
  const [allDayTime, quietHours] = await Promise.all([
    readSetting(db, allDayTimeSetting),
    readSetting(db, quietHoursSetting),
  ]);
  return { allDayTime, quietHours };
}

export async function readReminderSettings(db: Db) {
  const [defaults, times, hasBadge] = await Promise.all([
    readAllDefaultReminders(db),
    readAlertTimes(db),
    readSetting(db, badgeSetting),
  ]);
  return { ...defaults, ...times, hasBadge };
}

export type ReminderSettings = Awaited<ReturnType<typeof readReminderSettings>>;
