import { seriesOf } from "@packages/domain/repeat/instanceIds";
import { type Linked, knowsItem, linkKey, newLink } from "@packages/domain/sync/link";
import type { AppSide, SystemSide } from "@packages/domain/sync/sides";
import { type SyncKind, type SystemItem, itemKey } from "@packages/domain/sync/systemItem";
import { momentAt } from "@packages/domain/time/timeZone";

import { readLinksBy, readWatchedLinks } from "../../rows/sync/linkRows";
import { readSyncState } from "../../rows/sync/syncSettings";
import { readInstances, readSyncTasks, readUnsentTasks } from "../../rows/sync/syncTasks";
import type { Db } from "../../store/store";

function withoutLink(items: SystemItem[], links: Linked[]): SystemItem[] {
  const keys = new Set(links.map(({ link }) => knowsItem(link) && linkKey(link)));
  return items.filter((item) => !keys.has(itemKey(item)));
}

/** The links that these items may belong to, and a new one for each marked task that has none. */
async function readNamedLinks(db: Db, kind: SyncKind, items: SystemItem[]): Promise<Linked[]> {
  const ids = items.map((item) => item.id);
  const taskIds = items.flatMap((item) => item.mark?.taskId ?? []);
  const times = items.flatMap((item) => item.createdAt ?? []);
  const [byItem, byTask, byTime, markedTasks] = await Promise.all([
    readLinksBy(db, kind, "itemId", ids),
    readLinksBy(db, kind, "taskId", taskIds),
    readLinksBy(db, kind, "itemCreatedAt", times),
    readSyncTasks(db, taskIds),
  ]);
  for (const { link } of byTask) markedTasks.delete(link.taskId);
  const keys = new Set(items.map(itemKey));
  return [
    ...byItem.filter(({ link }) => keys.has(linkKey(link))),
    ...byTask,
    ...byTime,
    ...[...markedTasks].map(([id, task]) => ({ task, link: newLink(kind, id, "app") })),
  ];
}

/** All that a plan needs to know of the app. Of years of links, it reads those that can have work. */
export async function readAppSide(db: Db, { kind, now, items }: SystemSide): Promise<AppSide> {
  const state = await readSyncState(db, kind);
  // A reminder that has just been done gets a last look, for what was added to it with the tick.
  const since = kind === "reminders" && state.syncedAt ? momentAt(state.syncedAt, now.zone) : now;
  const watched = await readWatchedLinks(db, kind, since.date);
  const unwatched = withoutLink([...items.values()], watched);
  const named = await readNamedLinks(db, kind, unwatched);
  const seriesIds = withoutLink(unwatched, named).flatMap(({ mark }) =>
    mark ? seriesOf(mark.taskId) : [],
  );
  return {
    links: [...new Map([...watched, ...named].map((each) => [each.link.taskId, each])).values()],
    unsent: await readUnsentTasks(db, kind, now.date),
    series: await readInstances(db, seriesIds),
    confirmed: state,
  };
}
