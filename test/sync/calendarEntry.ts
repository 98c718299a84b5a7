import type { Due } from "@packages/domain/due/due";
import {
  type EventClock,
  type EventTimes,
  eventDue,
  eventTimes,
} from "@packages/domain/sync/eventTimes";
import { splitSyncMark } from "@packages/domain/sync/syncMark";
import type { SystemItem } from "@packages/domain/sync/systemItem";
import { instantOf } from "@packages/domain/time/timeZone";
import { type Instant, MINUTE_MS } from "@packages/domain/time/wallTime";

export const BLANK = {
  id: "",
  collectionId: "",
  isEvent: false,
  /** A recurring event has an entry for each occurrence, all with one id. */
  occurrence: null as string | null,
  seriesId: null as string | null,
  title: "",
  notes: "",
  /** An event's times, as the phone stores them. */
  times: null as EventTimes | null,
  /** A reminder's wall time. */
  due: null as Due | null,
  completedAt: null as Instant | null,
  createdAt: 0,
  editedAt: 0,
  hasAlarm: false,
  location: "",
  hasInvitees: false,
};

export type Entry = typeof BLANK;
export type EntryEdit = Partial<Entry> & { isDone?: boolean };

export function edited(entry: Entry, edit: EntryEdit, clock: EventClock, now: Instant): Entry {
  const { due, isDone, ...rest } = edit;
  const next = { ...entry, editedAt: now, ...rest };
  if (isDone !== undefined) next.completedAt = isDone ? now : null;
  if (due === undefined) return next;
  if (!entry.isEvent) return { ...next, due };
  if (!due || isDone) throw new Error("An event has a date, and is never done");
  return { ...next, times: eventTimes(due, clock, next.times ?? undefined) };
}

export function itemOf(entry: Entry, clock: EventClock): SystemItem {
  const { id, collectionId, occurrence, title, times, due, completedAt } = entry;
  const { notes, mark } = splitSyncMark(entry.notes);
  const alarm = times?.start ?? (due?.time && instantOf({ ...due, time: due.time }, clock.zone));
  return {
    id,
    occurrence,
    seriesId: entry.seriesId ?? (occurrence && id),
    collectionId,
    values: {
      title,
      notes,
      due: times ? eventDue(times.start, times.isAllDay, clock) : due,
      isDone: entry.isEvent ? mark?.isDone === true : completedAt !== null,
    },
    mark,
    createdAt: entry.isEvent ? null : entry.createdAt,
    editedAt: clock.system === "ios" ? entry.editedAt : null,
    completedAt,
    minutes: times && Math.round((times.end - times.start) / MINUTE_MS),
    alertsAt: entry.hasAlarm && alarm ? [alarm] : [],
  };
}
