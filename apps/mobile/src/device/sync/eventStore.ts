import type { Due } from "@packages/domain/due/due";
import {
  type EventClock,
  type EventTimes,
  allDayZone,
  eventDue,
  eventTimes,
} from "@packages/domain/sync/eventTimes";
import { patchedNotes, splitSyncMark, withSyncMark } from "@packages/domain/sync/syncMark";
import type { Span } from "@packages/domain/sync/syncWindow";
import type { SystemItem } from "@packages/domain/sync/systemItem";
import { mapInTurns } from "@packages/domain/time/giveWay";
import { instantOf, momentAt } from "@packages/domain/time/timeZone";
import { MINUTE_MS } from "@packages/domain/time/wallTime";
import type { ItemStore } from "@packages/platform/systemCalendar";
import {
  Availability,
  EntityTypes,
  ExpoCalendar,
  ExpoCalendarEvent,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
} from "expo-calendar";
import { Platform } from "react-native";

import {
  additionsOf,
  alarmTimes,
  collectionOf,
  currentZone,
  instantFrom,
  nullWhen,
} from "./calendarParts";

const eventClock = (): EventClock => ({
  system: Platform.OS === "ios" ? "ios" : "android",
  zone: currentZone(),
});

const timesOf = (event: ExpoCalendarEvent): EventTimes => ({
  start: instantFrom(event.startDate),
  end: instantFrom(event.endDate),
  isAllDay: event.allDay,
});

function itemOf(event: ExpoCalendarEvent, clock = eventClock(), isOneOfMany = false): SystemItem {
  const { id, lastModifiedDate } = event;
  const { start, end, isAllDay } = timesOf(event);
  const { notes, mark } = splitSyncMark(event.notes ?? "");
  const recurs = isOneOfMany || Boolean(event.recurrenceRule || event.isDetached);
  const slot =
    recurs && eventDue(instantFrom(event.originalStartDate ?? event.startDate), isAllDay, clock);
  return {
    id,
    occurrence: slot === false ? null : typeof slot === "number" ? String(slot) : slot.date,
    seriesId: event.originalId ?? (recurs ? id : null),
    collectionId: event.calendarId,
    values: {
      title: event.title ?? "",
      notes,
      due: eventDue(start, isAllDay, clock),
      isDone: mark?.isDone === true,
    },
    mark,
    createdAt: null,
    editedAt: lastModifiedDate ? instantFrom(lastModifiedDate) : null,
    completedAt: null,
    minutes: Math.round((end - start) / MINUTE_MS),
    // An all-day event's alarms count from local midnight, which on Android is not its start.
    alertsAt: alarmTimes(event.alarms, isAllDay ? localMidnight(start, clock) : start),
  };
}

const localMidnight = (start: number, clock: EventClock) =>
  instantOf({ ...momentAt(start, allDayZone(clock)), time: "00:00" }, clock.zone);

function timeFields(due: Due, before?: ExpoCalendarEvent) {
  const { start, end, isAllDay } = eventTimes(due, eventClock(), before && timesOf(before));
  return { startDate: new Date(start), endDate: new Date(end), allDay: isAllDay };
}

/** Android wants UTC for an all-day event; EventKit sets the zone itself. */
function zoneField({ time }: Due) {
  const clock = eventClock();
  return clock.system === "android" && { timeZone: time ? clock.zone : allDayZone(clock) };
}

// The library spells it "canceled" on Android and "cancelled" on iOS.
const isNotCancelled = (event: ExpoCalendarEvent) => !event.status?.startsWith("cancel");

// With no ids, the library would read every calendar.
const eventsIn = async (ids: string[], { from, to }: Span) =>
  ids.length === 0
    ? []
    : (await listEvents(ids, new Date(from), new Date(to))).filter(isNotCancelled);

export const createEventStore = (): ItemStore => ({
  async collections() {
    // Android lists no events of a calendar that is hidden.
    const all = (await getCalendars(EntityTypes.EVENT)).filter((each) => each.isVisible !== false);
    const hasDefault = Platform.OS === "ios" && all.some((each) => each.allowsModifications);
    const first = hasDefault ? getDefaultCalendarSync() : all.find((each) => each.isPrimary);
    return all
      .map(collectionOf)
      .sort((a, b) => Number(b.id === first?.id) - Number(a.id === first?.id));
  },
  async list(ids, span) {
    const clock = eventClock();
    const events = await eventsIn(ids, span);
    // A series that is a list of dates has no rule, and shows only by its id coming again.
    const counts = new Map<string, number>();
    for (const { id } of events) counts.set(id, (counts.get(id) ?? 0) + 1);
    return mapInTurns(events, (event) => itemOf(event, clock, counts.get(event.id) !== 1));
  },
  async search(ids, spans) {
    const events = (await Promise.all(spans.map((span) => eventsIn(ids, span)))).flat();
    const clock = eventClock();
    const marked = await mapInTurns(events, (event) =>
      splitSyncMark(event.notes ?? "").mark ? itemOf(event, clock) : [],
    );
    return marked.flat();
  },
  async find(id) {
    const event = await ExpoCalendarEvent.get(id).catch(nullWhen("ERR_EVENT_NOT_FOUND"));
    return event && isNotCancelled(event) ? itemOf(event) : null;
  },
  async hasInvitees(id) {
    const event = await ExpoCalendarEvent.get(id);
    const { ownerAccount } = await ExpoCalendar.get(event.calendarId);
    // Some accounts list the owner as the only guest of their own event.
    return (await event.getAttendees()).some(
      (guest) => !(guest.isCurrentUser || (ownerAccount && guest.email === ownerAccount)),
    );
  },
  async create(collectionId, { title, notes, due }, mark, originalId) {
    const calendar = await ExpoCalendar.get(collectionId);
    const original = originalId ? await ExpoCalendarEvent.get(originalId) : undefined;
    return itemOf(
      await calendar.createEvent({
        title,
        notes: withSyncMark(notes, mark),
        alarms: [],
        availability: original?.availability ?? Availability.FREE,
        ...(original && additionsOf(original)),
        ...(original?.url && { url: original.url }),
        ...(due && { ...zoneField(due), ...timeFields(due, original) }),
      }),
    );
  },
  async update(id, { title, due, ...inNotes }) {
    const event = await ExpoCalendarEvent.get(id);
    await event.update({
      ...(title !== undefined && { title }),
      ...(Object.keys(inNotes).length > 0 && { notes: patchedNotes(event.notes ?? "", inNotes) }),
      ...(due && timeFields(due, event)),
      ...(due && event.allDay !== (due.time === null) && zoneField(due)),
    });
    return itemOf(event);
  },
  remove: async (id) => (await ExpoCalendarEvent.get(id)).delete(),
});
