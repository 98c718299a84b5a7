import { createEmitter } from "@packages/core/lib/emitter";
import { momentAt } from "@packages/domain/time/timeZone";
import { wallToMillis } from "@packages/domain/time/wallTime";
import { type TickAction, type WidgetAction, readAction } from "@packages/domain/widget/action";
import {
  type WidgetFace,
  type WidgetRow,
  type WidgetSnapshot,
  widgetSnapshotSchema,
} from "@packages/domain/widget/snapshot";
import type { Notifier } from "@packages/platform/notifier";
import type { Inbox, PhoneSystem, Widgets } from "@packages/platform/widgets";

import type { FakePhone } from "./fakePhone";

export const EMPTY_WIDGET_STATE = {
  system: "ios" as PhoneSystem,
  phone: null as WidgetSnapshot | null,
  watch: null as WidgetSnapshot | null,
  inbox: {} as Inbox,
};
type State = typeof EMPTY_WIDGET_STATE;

/** Does what the Swift and Kotlin do, whether or not the app runs. */
export function createFakeWidgets(
  { clock, permissions }: FakePhone,
  notifier: Notifier,
  { initial = EMPTY_WIDGET_STATE, onChange = (_state: State) => {} } = {},
) {
  const actions = createEmitter();
  let state = initial;

  function change(patch: Partial<State>): void {
    state = { ...state, ...patch };
    onChange(state);
  }

  function deliver(files: Inbox): void {
    change({ inbox: { ...state.inbox, ...files } });
    actions.emit();
  }
  const add = (action: WidgetAction) => deliver({ [crypto.randomUUID()]: JSON.stringify(action) });

  const widgets: Widgets = {
    system: () => state.system,
    async publish({ phone, watch }) {
      const left = Object.entries(state.inbox).filter(([id]) => !phone.settledIds.includes(id));
      change({
        phone: widgetSnapshotSchema.parse(phone),
        watch: widgetSnapshotSchema.parse(watch),
        inbox: Object.fromEntries(left),
      });
    },
    inbox: async () => state.inbox,
    isLiveAllowed: async () =>
      state.system === "ios" || (await permissions.status("notifications")) === "granted",
    onAction: actions.subscribe,
  };

  return {
    ...widgets,
    deliver,
    state: () => state,
    setSystem: (system: PhoneSystem) => change({ system }),
    /** What a surface draws at this moment. Null before the first snapshot. */
    face(device: "phone" | "watch" = "phone"): WidgetFace | null {
      const snapshot = state[device];
      const now = wallToMillis(momentAt(clock.now(), clock.timeZone()));
      const entry = snapshot?.entries.findLast(({ startsAt }) => startsAt <= now);
      if (!snapshot || !entry) return null;
      const waiting = Object.values(state.inbox).map(readAction);
      const isTicked = (row: WidgetRow) =>
        waiting.some(
          (action) =>
            action?.kind === "tick" &&
            action.taskId === row.taskId &&
            action.occurrence === row.occurrence,
        );
      const count = entry.counts[entry.rows.filter((row) => row.isCounted && isTicked(row)).length];
      if (!count) throw new Error("The entry has no count for this many ticks");
      const open = entry.rows.filter((row) => !isTicked(row));
      const rows = open.filter((row) => row === open.find(({ taskId }) => taskId === row.taskId));
      return { labels: snapshot.labels, count, rows, emptyText: entry.emptyText };
    },
    async tick(row: WidgetRow, source: TickAction["source"] = "widget") {
      const { taskId, occurrence, notificationPrefix } = row;
      add({ kind: "tick", at: clock.now(), source, taskId, occurrence });
      for (const { id } of [...(await notifier.pending()), ...(await notifier.delivered())])
        if (id.startsWith(notificationPrefix))
          await Promise.all([notifier.cancel(id), notifier.dismiss(id)]);
    },
    /** Gives what Siri answers. */
    dictate(text: string) {
      if (state.phone?.canDictate) add({ kind: "add", at: clock.now(), text });
      return state.phone?.labels.dictationReply;
    },
  };
}
