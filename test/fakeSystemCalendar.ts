import { createEmitter } from "@packages/core/lib/emitter";
import { patchedNotes, withSyncMark } from "@packages/domain/sync/syncMark";
import type { Span } from "@packages/domain/sync/syncWindow";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import { mapInTurns } from "@packages/domain/time/giveWay";
import type { Collection, ItemStore } from "@packages/platform/systemCalendar";

import type { FakePhone } from "./fakePhone";
import { BLANK, type Entry, type EntryEdit, edited, itemOf } from "./sync/calendarEntry";

const own = { account: "On this phone", isWritable: true };

export const COLLECTIONS: Record<SyncKind, Collection[]> = {
  calendar: [
    { ...own, id: "Personal", name: "Personal", colorHex: "#2563eb" },
    { ...own, id: "Work", name: "Work", colorHex: "#e11d48" },
    {
      id: "Holidays",
      name: "Holidays",
      colorHex: "#16a34a",
      account: "Subscribed",
      isWritable: false,
    },
  ],
  reminders: [
    { ...own, id: "To do", name: "To do", colorHex: "#f59e0b" },
    { ...own, id: "Groceries", name: "Groceries", colorHex: "#16a34a" },
  ],
};

export const EMPTY_SYSTEM_CALENDAR = {
  system: "ios" as "ios" | "android",
  entries: [] as Entry[],
  lastId: 0,
  readsFail: false,
  readsAreEmpty: false,
  /** Collections whose account is switched off. */
  hiddenIds: [] as string[],
};

type State = typeof EMPTY_SYSTEM_CALENDAR;

/** The phone's calendar and reminders. `add`, `edit` and `remove` are what a person does there. */
export function createFakeSystemCalendar(
  { clock, permissions }: FakePhone,
  { initial = EMPTY_SYSTEM_CALENDAR, onChange = (_state: State) => {} } = {},
) {
  const changes = createEmitter();
  /** What the app has written. `after` runs once a write has happened, before the app hears of it. */
  const writes = { log: [] as string[], after: async () => {} };
  let state = initial;
  const eventClock = () => ({ system: state.system, zone: clock.timeZone() });
  const read = (entry: Entry) => itemOf(entry, eventClock());

  function set(patch: Partial<State>): void {
    state = { ...state, ...patch };
    onChange(state);
    changes.emit();
  }

  function addAll(collectionId: string, edits: EntryEdit[]): string[] {
    const added = edits.map((edit, index) => {
      const prefix = state.system === "ios" ? "EK-" : "";
      const blank = { ...BLANK, id: prefix + (state.lastId + index + 1), collectionId };
      const isEvent = COLLECTIONS.calendar.some(({ id }) => id === collectionId);
      return edited({ ...blank, isEvent, createdAt: clock.now() }, edit, eventClock(), clock.now());
    });
    set({ entries: [...state.entries, ...added], lastId: state.lastId + added.length });
    return added.map(({ id }) => id);
  }

  const add = (collectionId: string, edit: EntryEdit) => addAll(collectionId, [edit])[0] as string;
  const isMeant = (entry: Entry, id: string, occurrence?: string | null) =>
    entry.id === id && (!occurrence || entry.occurrence === occurrence);
  const edit = (id: string, change: EntryEdit, occurrence?: string | null) =>
    set({
      entries: state.entries.map((entry) =>
        isMeant(entry, id, occurrence) ? edited(entry, change, eventClock(), clock.now()) : entry,
      ),
    });
  const remove = (id: string, occurrence?: string | null) =>
    set({ entries: state.entries.filter((entry) => !isMeant(entry, id, occurrence)) });

  function createStore(kind: SyncKind): ItemStore {
    const isCalendar = kind === "calendar";
    const shown = () => COLLECTIONS[kind].filter(({ id }) => !state.hiddenIds.includes(id));
    const find = (id: string) =>
      state.entries.find(
        (entry) => entry.id === id && shown().some((each) => each.id === entry.collectionId),
      );

    async function reading<Result>(answer: () => Result): Promise<Result> {
      if ((await permissions.status(kind)) !== "granted") throw new Error(`No ${kind} permission`);
      if (state.readsFail) throw new Error(`The ${kind} store doesn't answer`);
      return answer();
    }

    const list = (ids: string[], spans: Span[]) =>
      reading(() =>
        mapInTurns(
          state.entries
            .filter((entry) => !state.readsAreEmpty && ids.includes(entry.collectionId))
            .filter(
              ({ times }) =>
                !times || spans.some(({ from, to }) => times.end >= from && times.start <= to),
            ),
          read,
        ),
      );

    async function writing<Result>(verb: string, to: string | undefined, write: () => Result) {
      const result = await reading(() => {
        if (!shown().find(({ id }) => id === to)?.isWritable)
          throw new Error(`Can't ${verb} there`);
        return write();
      });
      writes.log.push(verb);
      await writes.after();
      return result;
    }

    return {
      collections: () => reading(shown),
      list: async (ids, span) =>
        (await list(ids, [span])).filter((item) => isCalendar || !item.values.isDone),
      search: async (ids, spans) =>
        (await list(ids, spans)).filter((item) => !isCalendar || item.mark),
      find: (id) =>
        reading(() => {
          const entry = find(id);
          return entry ? read(entry) : null;
        }),
      hasInvitees: (id) => reading(() => find(id)?.hasInvitees === true),
      create: (collectionId, values, mark, originalId = "") =>
        writing("create", collectionId, () => {
          const notes = withSyncMark(values.notes, mark);
          const { hasAlarm, location, times } = find(originalId) ?? BLANK;
          const id = add(collectionId, { ...values, notes, hasAlarm, location, times });
          return read(find(id) as Entry);
        }),
      update: (id, patch) =>
        writing("update", find(id)?.collectionId, () => {
          const { isDone, repeat: _, ...values } = patch;
          const inNotes = isCalendar ? patch : { ...patch, isDone: false };
          const notes = patchedNotes((find(id) as Entry).notes, inNotes);
          edit(id, { ...values, notes, ...(!isCalendar && { isDone }) });
          return read(find(id) as Entry);
        }),
      remove: (id) => writing("remove", find(id)?.collectionId, () => remove(id)),
    };
  }

  return {
    calendar: createStore("calendar"),
    reminders: createStore("reminders"),
    onChange: changes.subscribe,
    items: () => state.entries.map(read),
    entries: () => state.entries,
    writes,
    set,
    add,
    addAll,
    edit,
    remove,
  };
}
