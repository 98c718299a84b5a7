import type { SplitBase } from "@packages/core/commands/split/splitPhoto";
import type { Completion } from "@packages/core/commands/task/completeTask";
import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import type { StoredPhoto } from "@packages/domain/attachment/storedPhoto";
import type { Occurrence } from "@packages/domain/repeat/occurrences";
import type { SplitPhoto } from "@packages/domain/split/splitPhoto";
import type { TaskDraft } from "@packages/domain/task/taskSchema";
import type { Moment } from "@packages/domain/time/timeZone";
import {
  type NavigatorScreenParams,
  StackActions,
  createNavigationContainerRef,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import { closeAllSheets } from "../state/sheets";

export type TabRoutes = {
  Today: undefined;
  Lists: undefined;
  Calendar: undefined;
  Review: undefined;
};

/** What a new task starts from. With nothing, it is typed. */
export type DraftSource = {
  /** Text to suggest from, such as something shared or a memo's transcript. */
  text?: string;
  notes?: string;
  listId?: string;
  memo?: AttachmentDraft;
  /** A temporary image, which is stored and read. */
  imageUri?: string;
  /** Among several images that were shared at once. */
  position?: { number: number; total: number };
  // The rest is for carrying on with a kept draft.
  id?: string;
  now?: Moment;
  photo?: StoredPhoto;
  chosen?: Partial<TaskDraft>;
  editedText?: string;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Capture: { listId?: string } | undefined;
  ReviewCapture: DraftSource;
  /** `occurrence` is the one that a notification or widget showed, and that Done then means. */
  TaskDetail: { taskId: string; occurrence?: Occurrence };
  AddPhoto: { taskId: string };
  PhotoViewer: { path: string };
  Proof: { taskId: string } & Completion;
  Markup: { attachmentId: string };
  ListDetail: { listId: string };
  Search: undefined;
  RecentlyDeleted: undefined;
  Settings: undefined;
  About: undefined;
  Backup: undefined;
  Rescue: undefined;
  SyncSettings: undefined;
  WidgetHelp: undefined;
  Split: { photo: SplitPhoto; base: SplitBase };
  Focus: undefined;
  Templates: undefined;
  TemplateEditor: { templateId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const navigationRef = createNavigationContainerRef<StackRoutes>();

type Destination = {
  [Name in keyof StackRoutes]: undefined extends StackRoutes[Name]
    ? [Name, StackRoutes[Name]?]
    : [Name, StackRoutes[Name]];
}[keyof StackRoutes];

/** Opens a screen on top, from anywhere: a row, a sheet, a notification. A double tap opens one. */
export function openScreen(...[name, params]: Destination): void {
  closeAllSheets();
  const current = navigationRef.getCurrentRoute();
  const isShowing =
    current?.name === name && JSON.stringify(current.params) === JSON.stringify(params);
  if (!isShowing)
    navigationRef.dispatch(
      name === "Tabs" ? StackActions.popTo(name, params) : StackActions.push(name, params),
    );
}
