import { LIST_NAME_MAX, asSeen } from "@packages/domain/list/listSchema";
import { LANGUAGES } from "@packages/domain/text/languages";
import { truncate } from "@packages/domain/text/typedText";
import { listLabel } from "@packages/i18n/listLabel";
import { i18n } from "@packages/i18n/translate";

import type { List } from "../../rows/list/listTables";

/** In any letter case. The Inbox goes by its name in each language. */
export const findListNamed = (lists: List[], name: string): List | undefined =>
  lists.find((list) =>
    LANGUAGES.some(
      (language) => asSeen(listLabel(list, i18n.getFixedT(language))) === asSeen(name),
    ),
  );

/** The name itself or, when a list has that, "Calendar 2". */
export function freeListName(lists: List[], wanted: string): string {
  let name = wanted;
  for (let number = 2; findListNamed(lists, name); number++) {
    const suffix = ` ${number}`;
    name = truncate(wanted, LIST_NAME_MAX - suffix.length) + suffix;
  }
  return name;
}
