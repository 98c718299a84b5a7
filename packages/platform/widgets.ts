import type { WidgetSnapshot } from "@packages/domain/widget/snapshot";

import type { Subscribe } from "./subscription";

/** The text of each waiting action's file, by the action's id. */
export type Inbox = Record<string, string>;

export type PhoneSystem = "ios" | "android";

/** The widgets, the live view and the watch. */
export type Widgets = {
  system(): PhoneSystem;
  /** Stores the snapshots, drops their settled actions from the inbox, and redraws. */
  publish(snapshots: { phone: WidgetSnapshot; watch: WidgetSnapshot }): Promise<void>;
  inbox(): Promise<Inbox>;
  /** Whether the phone's settings let the live view show. On Android it is a notification. */
  isLiveAllowed(): Promise<boolean>;
  onAction: Subscribe;
};
