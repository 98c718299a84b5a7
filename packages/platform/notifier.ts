import type { NotificationBody } from "@packages/domain/reminder/notificationBody";
import type { Instant } from "@packages/domain/time/wallTime";

import type { Subscribe } from "./subscription";

export type LocalNotification = { id: string; at: Instant; body: NotificationBody };

export type NotificationResponse = {
  notification: LocalNotification;
  action: "open" | "done" | "snooze";
  tappedAt: Instant;
};

export type NotifierLabels = Record<"channel" | "done" | "snooze", string>;

/** Local notifications. It sees only those that it scheduled itself. */
export type Notifier = {
  /** Names the buttons and Android's channel. Call it before `schedule`. */
  setLabels(labels: NotifierLabels): Promise<void>;
  /** Replaces a pending one with the same id. One whose time has come is shown at once. */
  schedule(id: string, at: Instant, body: NotificationBody): Promise<"scheduled" | "denied">;
  cancel(id: string): Promise<void>;
  pending(): Promise<LocalNotification[]>;
  /** Those that were shown, and are still in the notification centre. */
  delivered(): Promise<LocalNotification[]>;
  dismiss(id: string): Promise<void>;
  setBadge(count: number): Promise<void>;
  /** The first listener also gets the response that launched the app. */
  onResponse: Subscribe<NotificationResponse>;
  /** False while Android may deliver late, because exact alarms are not allowed. */
  isPunctual(): boolean;
  openPunctualitySettings(): void;
};
