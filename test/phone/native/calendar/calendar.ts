import assert from "node:assert/strict";

import type { SyncKind } from "@packages/domain/sync/systemItem";

import type { Entry, EntryEdit } from "../../../sync/calendarEntry";
import { NativeError } from "../../host/bridge";
import { expoModule } from "../../host/define";
import { SharedObject } from "../../host/expoClasses";
import { demandPermission, permissionFunctions } from "../permissionAnswers";
import {
  type Written,
  calendarRecord,
  eventEdit,
  eventRecord,
  reminderEdit,
  reminderRecord,
} from "./records";

/** expo-calendar, over the entries of `phone.systemCalendar`. */
export default expoModule("CalendarNext", (phone) => {
  const { systemCalendar: store } = phone;
  const entryWith = (id: string) => store.entries().find((entry) => entry.id === id);

  class Item extends SharedObject {
    constructor(public entry: Entry) {
      super();
      this.#load(entry);
    }
    #load(entry: Entry) {
      Object.assign(this, { entry }, (entry.isEvent ? eventRecord : reminderRecord)(phone, entry));
    }
    async update(written: Written) {
      const { id, isEvent } = this.entry;
      store.edit(id, isEvent ? eventEdit(written) : reminderEdit(phone, written, this.entry));
      this.#load(entryWith(id) as Entry);
    }
    async delete() {
      store.remove(this.entry.id);
    }
  }

  class ExpoCalendarAttendee extends SharedObject {
    isCurrentUser = phone.platform === "ios" ? false : undefined;
    email = phone.platform === "android" ? "guest@example" : undefined;
  }
  class ExpoCalendarReminder extends Item {}
  class ExpoCalendarEvent extends Item {
    async getAttendees() {
      return this.entry.hasInvitees ? [new ExpoCalendarAttendee()] : [];
    }
  }

  class ExpoCalendar extends SharedObject {
    id = "";
    allowsModifications = false;

    #add(edit: EntryEdit): Entry {
      if (!this.allowsModifications) throw new NativeError("ERR_UNEXPECTED", "It is read-only");
      return entryWith(store.add(this.id, edit)) as Entry;
    }
    async createEvent(written: Written) {
      assert(written.startDate && written.endDate, "An event needs a start and an end");
      return new ExpoCalendarEvent(this.#add(eventEdit(written)));
    }
    async createReminder(written: Written) {
      return new ExpoCalendarReminder(this.#add(reminderEdit(phone, written)));
    }
    async listReminders(_from: null, _to: null, status: "incomplete" | null) {
      return store
        .entries()
        .filter((entry) => entry.collectionId === this.id && !(status && entry.completedAt))
        .map((entry) => new ExpoCalendarReminder(entry));
    }
  }

  async function calendars(kind: SyncKind): Promise<ExpoCalendar[]> {
    await demandPermission(phone, kind);
    const collections = await store[kind].collections().catch((error) => {
      throw new NativeError("ERR_UNEXPECTED", String(error));
    });
    return collections.map((collection, index) =>
      Object.assign(new ExpoCalendar(), calendarRecord(phone, collection, index)),
    );
  }

  return {
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarReminder,
    ExpoCalendarAttendee,
    ...permissionFunctions(phone, "calendar", "CalendarPermissions"),
    ...permissionFunctions(phone, "reminders", "RemindersPermissions"),
    getCalendars: (type: string) => calendars(type === "reminder" ? "reminders" : "calendar"),
    getDefaultCalendarSync: () => Object.assign(new ExpoCalendar(), { id: "Personal" }),
    async getCalendarById(id: string) {
      const calendar = (await calendars("calendar")).find((each) => each.id === id);
      if (!calendar) throw new NativeError("ERR_CALENDAR_ID_NOT_FOUND");
      return calendar;
    },
    async listEvents(ids: string[], from: string, to: string) {
      await demandPermission(phone, "calendar");
      return store
        .entries()
        .filter(({ collectionId }) => ids.length === 0 || ids.includes(collectionId))
        .filter(
          ({ times }) => times && times.end >= Date.parse(from) && times.start <= Date.parse(to),
        )
        .map((entry) => new ExpoCalendarEvent(entry));
    },
    async getEventById(id: string) {
      await demandPermission(phone, "calendar");
      const entry = entryWith(id);
      if (entry) return new ExpoCalendarEvent(entry);
      if (phone.platform === "ios") throw new NativeError("ERR_EVENT_NOT_FOUND");
      return null;
    },
    async getReminderById(id: string) {
      await demandPermission(phone, "reminders");
      const entry = entryWith(id);
      if (!entry) throw new NativeError("ERR_REMINDER_NOT_FOUND");
      return new ExpoCalendarReminder(entry);
    },
  };
});
