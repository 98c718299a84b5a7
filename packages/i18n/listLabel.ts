import type { Translate } from "./translate";

/** A list's name as it is shown: the Inbox follows the language. */
export const listLabel = (list: { name: string; isInbox: boolean }, t: Translate): string =>
  list.isInbox ? t("common.inbox") : list.name;
