import { dueToText } from "../due/due";
import { groupBy } from "../lib/groupBy";
import { instanceOf } from "../repeat/instanceIds";
import type { Link } from "./link";
import { readValues } from "./syncValues";
import type { SyncValues, SystemItem } from "./systemItem";

type Traits = Pick<SystemItem, "id" | "occurrence" | "seriesId" | "collectionId" | "createdAt"> &
  Partial<SyncValues> & { taskId: string | null; stamp: string | null; mayBeDetached: boolean };

const when = ({ due }: Traits) => (due ? dueToText(due) : due === null && "undated");
const idOf = ({ id, occurrence }: Traits) => occurrence === null && id;

const traitsOf = (item: SystemItem, zone: string): Traits => ({
  ...item,
  ...readValues(item.values, zone),
  taskId: item.mark?.taskId ?? null,
  stamp: item.mark?.stamp ?? null,
  mayBeDetached: item.seriesId !== item.id,
});

const lastTraits = (link: Link): Traits => ({
  ...link,
  ...link.synced?.system,
  id: link.itemId,
  seriesId: link.occurrence && link.itemId,
  createdAt: link.itemCreatedAt,
  mayBeDetached: true,
});

/** What shows that two are the same thing, the surest first. One with a part missing doesn't count. */
const CLUES: ((traits: Traits) => unknown[])[] = [
  (traits) => [traits.stamp, traits.title, when(traits)],
  ({ taskId }) => [taskId],
  ({ taskId }) => [instanceOf(taskId)],
  // EventKit's ids are unique. Android's are row numbers, which another phone uses too.
  (traits) => [idOf(traits), Number.isNaN(Number(traits.id))],
  (traits) => [traits.createdAt, traits.title],
  (traits) => [traits.title, when(traits), String(traits.isDone)],
  ({ title, occurrence }) => [title, occurrence],
  ({ seriesId, due }) => [seriesId, due?.date],
  ({ title, due, isDone }) => [title, due?.date, String(isDone)],
  (traits) => [idOf(traits), traits.title],
  (traits) => [idOf(traits), traits.collectionId, when(traits)],
  (traits) => [traits.createdAt, traits.due && when(traits)],
  ({ seriesId, mayBeDetached }) => [seriesId, mayBeDetached],
];

/** Whatever else agrees, a marked item belongs to its own task, or to the one made from its copy. */
const isAnothers = ({ origin, taskId, stamp }: Link, { mark }: SystemItem) =>
  mark &&
  mark.taskId !== taskId &&
  (origin === "app" ? instanceOf(mark.taskId) !== instanceOf(taskId) : mark.stamp !== stamp);

/**
 * Finds the items of links whose ids no longer hold. Ids change when an account is added again, a
 * series is moved, one occurrence is edited, or a backup comes from another phone.
 */
export function findAgain(
  sought: Link[],
  items: SystemItem[],
  zone: string,
): Map<Link, SystemItem> {
  const found = new Map<Link, SystemItem>();
  const free = new Set(items);
  const byZone = groupBy(sought, (link) => link.synced?.zone ?? zone);

  for (const clue of CLUES) {
    const textOf = (traits: Traits) => {
      const parts = clue(traits);
      return parts.every(Boolean) ? JSON.stringify(parts) : null;
    };
    for (const [linkZone, links] of byZone) {
      const unfound = links.filter((link) => !found.has(link));
      const waiting = groupBy(unfound, (link) => textOf(lastTraits(link)));
      waiting.delete(null);
      for (const item of free) {
        const alike: Link[] = waiting.get(textOf(traitsOf(item, linkZone))) ?? [];
        const link = alike.find((each) => !isAnothers(each, item));
        if (!link) continue;
        alike.splice(alike.indexOf(link), 1);
        found.set(link, item);
        free.delete(item);
      }
    }
  }
  return found;
}
