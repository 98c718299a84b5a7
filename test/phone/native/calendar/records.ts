import { splitSyncMark, syncMarkText, withSyncMark } from "@packages/domain/sync/syncMark";
import { instantOf, momentAt } from "@packages/domain/time/timeZone";
import type { Collection } from "@packages/platform/systemCalendar";

import type { Entry, EntryEdit } from "../../../sync/calendarEntry";
import type { Device } from "../../host/device";

/** What the app writes. A field that is left out stays as it is. */
export type Written = Partial<
  Record<"title" | "notes" | "location" | "url" | "startDate" | "endDate", string> &
    Record<"allDay" | "completed", boolean> & { dueDate: string | null; alarms: object[] }
>;

const iso = (instant?: number | null) => (instant ? new Date(instant).toISOString() : null);

/** Properties that only one system has are undefined on the other. */
const only = (platform: Device["platform"], phone: Device, properties: object) =>
  Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name,
      phone.platform === platform ? value : undefined,
    ]),
  );

export const calendarRecord = (phone: Device, collection: Collection, index: number) => ({
  id: collection.id,
  title: collection.name,
  source: { name: collection.account },
  color: collection.colorHex.toUpperCase(),
  allowsModifications: collection.isWritable,
  ...only("android", phone, {
    isVisible: true,
    isPrimary: index === 0,
    ownerAccount: "me@example",
  }),
});

export const eventRecord = (phone: Device, entry: Entry) => ({
  id: entry.id,
  calendarId: entry.collectionId,
  title: entry.title,
  location: entry.location || null,
  availability: "free",
  notes: entry.notes || null,
  startDate: iso(entry.times?.start),
  endDate: iso(entry.times?.end),
  allDay: entry.times?.isAllDay,
  status: "confirmed",
  alarms: entry.hasAlarm ? [{ relativeOffset: 0 }] : [],
  recurrenceRule: entry.occurrence ? { frequency: "weekly" } : null,
  ...only("android", phone, { originalId: entry.seriesId }),
  ...only("ios", phone, {
    isDetached: false,
    url: null,
    originalStartDate: iso(entry.times?.start),
    lastModifiedDate: iso(entry.editedAt),
  }),
});

/** The shared fake keeps a reminder's mark in its notes, and the phone in its URL. */
export function reminderRecord({ clock }: Device, entry: Entry) {
  const { notes, mark } = splitSyncMark(entry.notes);
  const { due } = entry;
  const dueDate = iso(due && instantOf({ ...due, time: due.time ?? "00:00" }, clock.timeZone()));
  return {
    id: entry.id,
    calendarId: entry.collectionId,
    title: entry.title,
    location: entry.location || null,
    notes: notes || null,
    url: mark && syncMarkText(mark),
    dueDate,
    allDay: due?.time === null,
    timeZone: null,
    alarms: entry.hasAlarm && dueDate ? [{ absoluteDate: dueDate }] : null,
    recurrenceRule: entry.seriesId ? { frequency: "weekly" } : null,
    completed: entry.completedAt !== null,
    completionDate: iso(entry.completedAt),
    creationDate: iso(entry.createdAt),
    lastModifiedDate: iso(entry.editedAt),
  };
}

const commonEdit = ({ title, location, alarms }: Written): EntryEdit => ({
  ...(title !== undefined && { title }),
  ...(location !== undefined && { location }),
  ...(alarms && { hasAlarm: alarms.length > 0 }),
});

export function eventEdit(written: Written): EntryEdit {
  const { notes, startDate, endDate, allDay = false } = written;
  const times = startDate && endDate && { start: Date.parse(startDate), end: Date.parse(endDate) };
  return {
    ...commonEdit(written),
    ...(notes !== undefined && { notes }),
    ...(times && { times: { ...times, isAllDay: allDay } }),
  };
}

export function reminderEdit({ clock }: Device, written: Written, before?: Entry): EntryEdit {
  const kept = splitSyncMark(before?.notes ?? "");
  const { notes = kept.notes, url, dueDate, allDay, completed } = written;
  const mark = url === undefined ? kept.mark : splitSyncMark(url).mark;
  const moment = dueDate ? momentAt(Date.parse(dueDate), clock.timeZone()) : null;
  const due = moment && { date: moment.date, time: allDay ? null : moment.time };
  return {
    ...commonEdit(written),
    notes: mark ? withSyncMark(notes, mark) : notes,
    isDone: completed,
    ...(dueDate !== undefined && { due }),
  };
}
