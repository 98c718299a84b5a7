import type { ComponentType } from "react";

import type { MessageKey } from "@packages/i18n/translate";
import type { PhoneSystem } from "@packages/platform/widgets";

import {
  ControlPicture,
  IconMenuPicture,
  SharePicture,
  SiriPicture,
  TilePicture,
} from "./pictures/shortcutPictures";
import {
  ActivityPicture,
  AndroidHomePicture,
  IosHomePicture,
  LockPicture,
  NotificationPicture,
  WatchPicture,
} from "./pictures/widgetPictures";

type NameIn<Key> = Key extends `widgets.help.${infer Name}.title` ? Name : never;

/** "live" has its switch in place of steps. */
export type HelpTopic = {
  name: NameIn<MessageKey> | "live";
  Picture: ComponentType;
  isPro?: boolean;
};

export const HELP_TOPICS: Record<PhoneSystem, HelpTopic[]> = {
  ios: [
    { name: "iosHome", Picture: IosHomePicture },
    { name: "iosLock", Picture: LockPicture },
    { name: "iosCamera", Picture: ControlPicture },
    { name: "share", Picture: SharePicture },
    { name: "live", Picture: ActivityPicture },
    { name: "siri", Picture: SiriPicture, isPro: true },
    { name: "watch", Picture: WatchPicture, isPro: true },
  ],
  android: [
    { name: "androidHome", Picture: AndroidHomePicture },
    { name: "androidCamera", Picture: TilePicture },
    { name: "androidShortcuts", Picture: IconMenuPicture },
    { name: "share", Picture: SharePicture },
    { name: "live", Picture: NotificationPicture },
  ],
};
