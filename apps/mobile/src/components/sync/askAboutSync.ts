import type { Translate } from "@packages/i18n/translate";

import { confirm } from "../common/confirm";

export type SyncOffer = "move" | "remove" | "afresh";

/** `from` and `to` name calendars or lists of reminders. */
export const askAboutSync = (
  t: Translate,
  offer: SyncOffer,
  names: { from?: string; to?: string },
) =>
  confirm({
    title: t(`sync.${offer}.title`, names),
    body: t(`sync.${offer}.body`, names),
    confirmLabel: t(`sync.${offer}.confirm`),
    isDestructive: offer === "remove",
  });
