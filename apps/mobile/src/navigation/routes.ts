import type { SplitBase } from "@packages/core/commands/split/splitPhoto";
import type { Completion } from "@packages/core/commands/task/completeTask";
import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import type { Page, PageOwner } from "@packages/domain/attachment/page";
import type { PaymentChoices } from "@packages/domain/draft/draftPayment";
import type { Occurrence } from "@packages/domain/repeat/occurrences";
import type { TaskDraft } from "@packages/domain/task/taskSchema";
import type { Moment } from "@packages/domain/time/timeZone";
import type { WallDate } from "@packages/domain/time/wallTime";
import type { ReceivedFile } from "@packages/platform/files";
import {
  type NavigatorScreenParams,
  StackActions,
  createNavigationContainerRef,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import { closeIdleSheets } from "../state/sheets";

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
  listId?: string;
  /** The day that it gets when it names none. */
  day?: WallDate;
  memo?: AttachmentDraft;
  /** Among several pictures that came at once. */
  queue?: { total: number; waiting: DraftSource[] };
  // The rest is for carrying on with a kept draft, whose pages are found by its id.
  id?: string;
  now?: Moment;
  chosen?: Partial<TaskDraft>;
  paymentChoices?: PaymentChoices;
  editedText?: string;
  editedPages?: Record<string, string>;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Capture: Pick<DraftSource, "listId" | "day"> | undefined;
  ReviewCapture: DraftSource;
  /** `occurrence` is the one that a notification or widget showed, and that Done then means. */
  TaskDetail: { taskId: string; occurrence?: Occurrence };
  AddPage: { owner: PageOwner; replacedId?: string };
  PageViewer: { owner: PageOwner; index: number; readOnly?: boolean };
  PhotoViewer: { path: string };
  Proof: { taskId: string } & Completion;
  AllText: { taskId: string };
  Markup: { attachmentId: string };
  ListDetail: { listId: string };
  Search: undefined;
  RecentlyDeleted: undefined;
  Settings: undefined;
  About: undefined;
  Backup: undefined;
  /** `hasNext` when the preview of another file waits under it. */
  Import: { file: ReceivedFile; hasNext?: boolean };
  Rescue: undefined;
  SyncSettings: undefined;
  WidgetHelp: undefined;
  Split: { pages: Page[]; base: SplitBase };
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
  closeIdleSheets();
  const current = navigationRef.getCurrentRoute();
  const isShowing =
    current?.name === name && JSON.stringify(current.params) === JSON.stringify(params);
  if (!isShowing)
    navigationRef.dispatch(
      name === "Tabs" ? StackActions.popTo(name, params) : StackActions.push(name, params),
    );
}
