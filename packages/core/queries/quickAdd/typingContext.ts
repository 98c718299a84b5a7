import { listLabel } from "@packages/i18n/listLabel";
import { i18n } from "@packages/i18n/translate";

import { readLists } from "../../rows/list/listRows";
import { readDefaultReminders } from "../../rows/reminder/reminderSettings";
import type { Db } from "../../store/store";
import { hasPro } from "../pro/proGate";

/** What a typed line is read against. An empty field reads nothing, so that a launch doesn't wait. */
export async function readTypingContext(db: Db, isTyping: boolean) {
  if (!isTyping) return null;
  const lists = (await readLists(db)).map((list) => ({
    id: list.id,
    name: listLabel(list, i18n.t),
  }));
  return { lists, isPro: await hasPro(db), reminders: await readDefaultReminders(db) };
}
