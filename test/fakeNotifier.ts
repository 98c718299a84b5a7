import { createEmitter } from "@packages/core/lib/emitter";
import { timeIn } from "@packages/domain/reminder/notificationTime";
import type {
  LocalNotification,
  NotificationResponse,
  Notifier,
  NotifierLabels,
} from "@packages/platform/notifier";

import type { FakePhone } from "./fakePhone";

const SYSTEM_CAP = 64;

export const EMPTY_NOTIFIER_STATE = {
  pending: [] as LocalNotification[],
  delivered: [] as LocalNotification[],
  labels: null as NotifierLabels | null,
  badge: 0,
  isPunctual: true,
};
type State = typeof EMPTY_NOTIFIER_STATE;

// How long an inexact alarm is held back here. Android may take up to an hour.
const INEXACT_DELAY_MS = 10 * 60_000;

const without = (list: LocalNotification[], id: string) => list.filter((each) => each.id !== id);

/** Fires by the phone's clock, whether or not the app runs. */
export function createFakeNotifier(
  { clock, permissions }: FakePhone,
  { initial = EMPTY_NOTIFIER_STATE, onChange = (_state: State) => {} } = {},
) {
  const responses = createEmitter<NotificationResponse>();
  const calls: { method: "schedule" | "cancel"; id: string }[] = [];
  const fired: LocalNotification[] = [];
  const firings = createEmitter<LocalNotification>();
  let state = initial;
  let unheard: NotificationResponse | null = null;
  let cancelTimer = () => {};

  function change(patch: Partial<State>): void {
    state = { ...state, ...patch };
    onChange(state);
    cancelTimer();
    const timeOf = (each: LocalNotification) => timeIn(clock.timeZone(), each);
    const [next] = [...state.pending].sort((a, b) => timeOf(a) - timeOf(b));
    if (!next) return;
    const wait = timeOf(next) - clock.now() + (state.isPunctual ? 0 : INEXACT_DELAY_MS);
    cancelTimer = clock.after(wait, () => deliver(next));
  }

  function deliver(notification: LocalNotification): void {
    fired.push(notification);
    change({
      pending: without(state.pending, notification.id),
      delivered: [...without(state.delivered, notification.id), notification],
    });
    firings.emit(notification);
  }

  change({});
  clock.onJump(() => change({}));

  const notifier: Notifier = {
    setLabels: async (labels) => change({ labels }),
    async schedule(id, at, body) {
      calls.push({ method: "schedule", id });
      if ((await permissions.status("notifications")) !== "granted") return "denied";
      if (!state.labels) throw new Error("A notification needs its channel and buttons first");
      const others = without(state.pending, id);
      if (at <= clock.now()) deliver({ id, at, body });
      // iOS drops one without a word. Here that must not go unnoticed.
      else if (others.length >= SYSTEM_CAP) throw new Error("64 notifications are pending");
      else change({ pending: [...others, { id, at, body }].sort((a, b) => a.at - b.at) });
      return "scheduled";
    },
    async cancel(id) {
      calls.push({ method: "cancel", id });
      change({ pending: without(state.pending, id) });
    },
    pending: async () => state.pending,
    delivered: async () => state.delivered,
    dismiss: async (id) => change({ delivered: without(state.delivered, id) }),
    setBadge: async (badge) => change({ badge }),
    onResponse(listener) {
      const hear = (response: NotificationResponse) => {
        unheard = null;
        listener(response);
      };
      if (unheard) hear(unheard);
      return responses.subscribe(hear);
    },
    isPunctual: () => state.isPunctual,
    openPunctualitySettings: () => void permissions.openSettings(),
  };

  return {
    ...notifier,
    calls,
    /** Everything that was ever shown, in order. */
    fired,
    onFired: firings.subscribe,
    badge: () => state.badge,
    setPunctual: (isPunctual: boolean) => change({ isPunctual }),
    /** The person taps a notification, or one of its buttons. */
    respond(notification: LocalNotification, action: NotificationResponse["action"]) {
      // As on Android, a button leaves the notification where it is.
      if (action === "open") change({ delivered: without(state.delivered, notification.id) });
      const response = { notification, action, tappedAt: clock.now() };
      unheard = response;
      responses.emit(response);
      return response;
    },
  };
}
