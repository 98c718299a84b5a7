import type { Due } from "@packages/domain/due/due";
import { patchedNotes, splitSyncMark, syncMarkText } from "@packages/domain/sync/syncMark";
import type { ItemValues, SystemItem } from "@packages/domain/sync/systemItem";
import { mapInTurns } from "@packages/domain/time/giveWay";
import { instantOf, momentAt } from "@packages/domain/time/timeZone";
import type { Instant } from "@packages/domain/time/wallTime";
import type { ItemStore } from "@packages/platform/systemCalendar";
import { EntityTypes, ExpoCalendarReminder, ReminderStatus, getCalendars } from "expo-calendar";

import {
  additionsOf,
  alarmTimes,
  collectionOf,
  currentZone,
  instantFrom,
  nullWhen,
} from "./calendarParts";

const optionalInstant = (date?: string | Date) => (date ? instantFrom(date) : null);

/** A reminder with no zone of its own is due at a wall time, as a task is. */
function dueOf(
  reminder: ExpoCalendarReminder,
  at: Instant | null,
  zone: string,
): ItemValues["due"] {
  if (at === null || (reminder.timeZone && !reminder.allDay)) return at;
  const { date, time } = momentAt(at, zone);
  return { date, time: reminder.allDay ? null : time };
}

function itemOf(reminder: ExpoCalendarReminder, zone = currentZone()): SystemItem {
  const dueAt = optionalInstant(reminder.dueDate);
  const id = reminder.id as string;
  return {
    id,
    occurrence: null,
    seriesId: reminder.recurrenceRule ? id : null,
    collectionId: reminder.calendarId as string,
    values: {
      title: reminder.title ?? "",
      notes: reminder.notes ?? "",
      due: dueOf(reminder, dueAt, zone),
      isDone: reminder.completed === true,
    },
    mark: splitSyncMark(reminder.url ?? "").mark,
    createdAt: optionalInstant(reminder.creationDate),
    editedAt: optionalInstant(reminder.lastModifiedDate),
    completedAt: optionalInstant(reminder.completionDate),
    minutes: null,
    alertsAt: alarmTimes(reminder.alarms, dueAt),
  };
}

/** The library takes null to clear a date, though its types don't say so. */
function dueFields(due: Due | null, before?: ExpoCalendarReminder): object {
  const date = due && new Date(instantOf({ ...due, time: due.time ?? "00:00" }, currentZone()));
  // iOS refuses a due date without a start date.
  const fields = { dueDate: date, startDate: date, allDay: due?.time === null };
  const alarms = before?.alarms ?? [];
  // Not every place's alarm can be written back: see `additionsOf`.
  if (alarms.some((alarm) => alarm.structuredLocation)) return fields;

  // The Reminders app rings through an alarm at the due time, which must move with it.
  const oldDue = optionalInstant(before?.dueDate);
  const moved = alarms.flatMap((alarm) => {
    if (!alarm.absoluteDate || instantFrom(alarm.absoluteDate) !== oldDue) return alarm;
    return date && due.time ? { absoluteDate: date.toISOString() } : [];
  });
  return { ...fields, alarms: moved };
}

/** `ExpoCalendar.get` would need the calendar's permission, even for a list of reminders. */
const listsWith = async (ids: string[]) =>
  (await getCalendars(EntityTypes.REMINDER)).filter(({ id }) => ids.includes(id));

async function remindersIn(ids: string[], status: ReminderStatus | null) {
  const lists = await listsWith(ids);
  return (await Promise.all(lists.map((list) => list.listReminders(null, null, status)))).flat();
}

function itemsOf(reminders: ExpoCalendarReminder[]): Promise<SystemItem[]> {
  const zone = currentZone();
  return mapInTurns(reminders, (reminder) => itemOf(reminder, zone));
}

/** iOS only. The mark goes in the URL field, which the Reminders app doesn't show. */
export const createReminderStore = (): ItemStore => ({
  collections: async () => (await getCalendars(EntityTypes.REMINDER)).map(collectionOf),
  list: async (ids) => itemsOf(await remindersIn(ids, ReminderStatus.INCOMPLETE)),
  search: async (ids) => itemsOf(await remindersIn(ids, null)),
  async find(id) {
    const reminder = await ExpoCalendarReminder.get(id).catch(nullWhen("ERR_REMINDER_NOT_FOUND"));
    return reminder && itemOf(reminder);
  },
  hasInvitees: async () => false,
  async create(collectionId, { title, notes, due }, mark, originalId) {
    const [list] = await listsWith([collectionId]);
    if (!list) throw new Error(`There is no list of reminders with the id ${collectionId}`);
    const original = originalId ? await ExpoCalendarReminder.get(originalId) : undefined;
    return itemOf(
      await list.createReminder({
        title,
        notes,
        url: syncMarkText(mark),
        ...(original && additionsOf(original)),
        ...(due && dueFields(due, original)),
      }),
    );
  },
  async update(id, { isDone, due, repeat, ...texts }) {
    const reminder = await ExpoCalendarReminder.get(id);
    await reminder.update({
      ...texts,
      ...(repeat !== undefined && { url: patchedNotes(reminder.url ?? "", { repeat }) }),
      ...(isDone !== undefined && { completed: isDone }),
      ...(due !== undefined && dueFields(due, reminder)),
    });
    return itemOf(reminder);
  },
  remove: async (id) => (await ExpoCalendarReminder.get(id)).delete(),
});
