import { instanceOf } from "@packages/domain/repeat/instanceIds";
import type { Synced } from "@packages/domain/sync/mergeValues";
import { agree, readValues } from "@packages/domain/sync/syncValues";
import { type SystemItem, itemKey } from "@packages/domain/sync/systemItem";

import type { Sides } from "./gatherSides";
import type { Linked } from "./linkRows";
import { linkKey } from "./pairs";

export const isUnedited = (item: SystemItem, synced: Synced | null): boolean =>
  synced !== null && agree(readValues(item.values, synced.zone), synced.system);

/**
 * A crash or a restore, followed by a wrongly empty read, makes the app write a task twice. Only a
 * copy that is exactly as the app wrote it is spare; the link goes over to the one that stays.
 */
export function sortOutCopies({ links, items, attempts }: Sides) {
  const spares: SystemItem[] = [];
  const undecided: SystemItem[] = [];
  const attempted = new Set(attempts.map(({ taskId }) => instanceOf(taskId)));
  const marked = [...items.values()].filter((item) => attempted.has(instanceOf(item.mark)));
  const owners = new Map(
    links.flatMap(({ link }) => (link.isStray ? [] : [[linkKey(link), link]])),
  );

  function settle({ link, task }: Linked): Linked {
    const isForTask = (id: string | null) => instanceOf(id) === instanceOf(link.taskId);
    const written = attempts.flatMap((each) => (isForTask(each.taskId) ? each.synced : []));
    const writtenAs = (item: SystemItem) => written.find((synced) => isUnedited(item, synced));
    const isLinked = (item: SystemItem) => owners.get(itemKey(item)) === link;
    const isAsWritten = (item: SystemItem) =>
      writtenAs(item) !== undefined || (isLinked(item) && isUnedited(item, link.synced));

    const copies = marked.filter(
      (item) => isForTask(item.mark) && (isLinked(item) || !owners.has(itemKey(item))),
    );
    const kept = copies.find((item) => !isAsWritten(item)) ?? copies.find(isLinked) ?? copies[0];
    spares.push(...copies.filter((item) => item !== kept && isAsWritten(item)));
    const staying = copies.filter((item) => !spares.includes(item));
    if (!kept || staying.some(isLinked)) {
      // Both were edited. Once the task has taken the linked one's edits, that one is spare.
      if (link.state === "linked") undecided.push(...staying.filter((item) => !isLinked(item)));
      return { link, task };
    }
    return {
      task,
      link: { ...link, isStray: true, synced: writtenAs(kept) ?? written[0] ?? null },
    };
  }

  const settled = links.map((each) =>
    attempted.has(instanceOf(each.link.taskId)) ? settle(each) : each,
  );
  return { links: settled, spares, undecided };
}
