import type { GlanceSnapshot } from "@packages/domain/glance/snapshot";

import type { Subscribe } from "./subscription";

/** The text of each waiting action's file, by the action's id. */
export type Inbox = Record<string, string>;

export type PhoneSystem = "ios" | "android";

/** The widgets, the live view and the watch. */
export type Glance = {
  system(): PhoneSystem;
  /** Stores the snapshots, drops their settled actions from the inbox, and redraws. */
  publish(snapshots: { phone: GlanceSnapshot; watch: GlanceSnapshot }): Promise<void>;
  inbox(): Promise<Inbox>;
  /** Whether the phone's settings let the live view show. On Android it is a notification. */
  isLiveAllowed(): Promise<boolean>;
  onAction: Subscribe;
};
