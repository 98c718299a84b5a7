import { instanceOf, seriesOf } from "../repeat/instanceIds";
import { dueToText } from "../task/due";
import type { Synced } from "./mergeValues";
import { readValues } from "./syncValues";
import type { SyncValues, SystemItem } from "./systemItem";

type Stray = {
  taskId: string | null;
  itemId: string;
  occurrence: string | null;
  synced: Synced | null;
};

type Traits = Pick<SystemItem, "id" | "occurrence" | "seriesId" | "mark"> &
  Partial<SyncValues> & { mayBeDetached: boolean };

const when = ({ due }: Traits) => (due ? dueToText(due) : due === null && "undated");

const traitsOf = (item: SystemItem, zone: string): Traits => ({
  ...item,
  ...readValues(item.values, zone),
  mayBeDetached: item.seriesId !== item.id,
});

const lastTraits = ({ itemId, occurrence, taskId, synced }: Stray): Traits => ({
  ...synced?.system,
  id: itemId,
  occurrence,
  seriesId: occurrence && itemId,
  mark: taskId,
  mayBeDetached: true,
});

/** What shows that two are the same thing, the surest first. One with a part missing doesn't count. */
const CLUES: ((traits: Traits) => unknown[])[] = [
  (traits) => [traits.mark, traits.title, when(traits)],
  ({ mark }) => [mark],
  ({ mark }) => [instanceOf(mark)],
  // EventKit's ids are unique. Android's are row numbers, which another phone uses too.
  ({ id, occurrence }) => [id, occurrence === null, Number.isNaN(Number(id))],
  (traits) => [traits.title, when(traits), String(traits.isDone)],
  ({ title, occurrence }) => [title, occurrence],
  ({ seriesId, due }) => [seriesId, due?.date],
  ({ title, due, isDone }) => [title, due?.date, String(isDone)],
  ({ id, occurrence, title }) => [id, occurrence === null, title],
  ({ seriesId, mayBeDetached }) => [seriesId, mayBeDetached],
];

/** The instances of a repeat share a title, and can share a day. */
const isOtherInstance = ({ taskId }: Stray, { mark }: SystemItem) =>
  taskId && mark && seriesOf(taskId) === seriesOf(mark) && instanceOf(taskId) !== instanceOf(mark);

/**
 * Finds the items of links whose ids no longer hold. Ids change when an account is added again, a
 * series is moved, one occurrence is edited, or a backup comes from another phone.
 */
export function findAgain<Link extends Stray>(
  strays: Link[],
  items: SystemItem[],
  zone: string,
): Map<Link, SystemItem> {
  const found = new Map<Link, SystemItem>();
  const free = new Set(items);
  const zoneOf = (link: Link) => link.synced?.zone ?? zone;

  for (const clue of CLUES) {
    const textOf = (traits: Traits) => {
      const parts = clue(traits);
      return parts.every(Boolean) ? JSON.stringify(parts) : null;
    };
    for (const linkZone of new Set(strays.map(zoneOf))) {
      const waiting = new Map<string | null, Link[]>();
      for (const link of strays) {
        if (found.has(link) || zoneOf(link) !== linkZone) continue;
        const text = textOf(lastTraits(link));
        if (text) waiting.set(text, [...(waiting.get(text) ?? []), link]);
      }
      for (const item of free) {
        const alike = waiting.get(textOf(traitsOf(item, linkZone))) ?? [];
        const link = alike.find((each) => !isOtherInstance(each, item));
        if (!link) continue;
        alike.splice(alike.indexOf(link), 1);
        found.set(link, item);
        free.delete(item);
      }
    }
  }
  return found;
}
