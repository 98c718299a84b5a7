import type { QuietHours } from "@packages/domain/reminder/quietHours";
import type { DueKind, ReminderSet } from "@packages/domain/reminder/reminderSet";

import { requirePro } from "../../queries/pro/proGate";
import {
  DOCUMENT_REMINDER_SETTINGS,
  defaultRemindersSetting,
  quietHoursSetting,
  readDefaultReminders,
} from "../../rows/reminder/reminderSettings";
import { writeSetting } from "../../rows/settings/setting";
import type { Tx } from "../../store/store";
import { requireProForCustom } from "./replaceReminders";

export async function setDefaultReminders(
  tx: Tx,
  next: ReminderSet,
  kind?: DueKind,
): Promise<void> {
  await requireProForCustom(tx.db, [next], await readDefaultReminders(tx.db, kind));
  await writeSetting(tx, kind ? DOCUMENT_REMINDER_SETTINGS[kind] : defaultRemindersSetting, next);
}

export async function setQuietHours(tx: Tx, hours: QuietHours | null): Promise<void> {
  if (hours) await requirePro(tx.db, "customise");
  await writeSetting(tx, quietHoursSetting, hours);
}
