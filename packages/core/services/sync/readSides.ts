import { type Link, knowsItem, linkKey } from "@packages/domain/sync/link";
import { type Sides, type SystemSide, isInReach, isWritable } from "@packages/domain/sync/sides";
import { type SyncChoice, chosenIds } from "@packages/domain/sync/syncChoice";
import { importSpan, searchSpans } from "@packages/domain/sync/syncWindow";
import { type SyncKind, type SystemItem, itemKey } from "@packages/domain/sync/systemItem";
import type { ItemStore } from "@packages/platform/systemCalendar";

import { refusal } from "../../lib/refusal";
import { readAppSide } from "../../queries/sync/readAppSide";
import { currentMoment } from "../../store/store";
import type { Core } from "../core";

/** For a read that the run can't go on without. */
const needed = <Result>(call: Promise<Result>): Promise<Result> =>
  call.catch((cause) => {
    throw Object.assign(refusal("sync.failed"), { cause });
  });

const byKey = (items: SystemItem[]) => new Map(items.map((item) => [itemKey(item), item]));

const unlistedLinks = ({ links, items, collections, choice }: Sides): Link[] =>
  links
    .filter(({ link }) => !items.has(linkKey(link)) && collections.has(link.collectionId))
    .map(({ link }) => link)
    .filter((link) => link.origin === "app" || choice.readIds.includes(link.collectionId));

/** A list can be wrongly empty, and an event can have moved, so absence from it proves nothing. */
async function lookUp(system: ItemStore, sides: Sides): Promise<Sides> {
  const unlisted = unlistedLinks(sides);
  const ids = [...new Set(unlisted.map((link) => link.itemId))];
  const answers = await Promise.all(ids.map((id) => needed(system.find(id))));
  const lookedUp = new Map(ids.map((id, index) => [id, answers[index] ?? null]));
  const items = new Map(sides.items);
  for (const { itemId, occurrence } of unlisted) {
    const item = lookedUp.get(itemId);
    // A series answers with its first occurrence, even when that was moved or deleted.
    if (item && (occurrence === null || item.occurrence === null)) items.set(itemKey(item), item);
  }
  return { ...sides, lookedUp, items };
}

/** Looks beyond what is listed: far ahead, in the past, and among what is done. */
async function search(system: ItemStore, sides: Sides): Promise<SystemSide> {
  const written = sides.links.flatMap(({ link }) => link.synced?.system ?? []);
  const dues = [...sides.unsent, ...written].map(({ due }) => due);
  const ids = [...sides.collections.keys()].filter((id) => isWritable(sides, id));
  const searched = await needed(system.search(ids, searchSpans(sides.now.date, dues)));
  return { ...sides, searched, items: byKey([...sides.listed, ...searched]) };
}

/** What is gone under its id may be there under another. */
const mayHaveNewId = (sides: Sides) => (link: Link) =>
  knowsItem(link) &&
  !sides.lookedUp.get(link.itemId) &&
  (link.kind === "reminders" || link.stamp !== null);

const isWithinSearch = (sides: Sides) => (item: SystemItem) =>
  item.mark !== null && isWritable(sides, item.collectionId) && isInReach(sides, item);

/** Reads both sides, and changes neither. */
export async function readSides(
  { store, ports }: Core,
  kind: SyncKind,
  choice: SyncChoice,
  mustSearch: boolean,
): Promise<Sides> {
  const system = ports.systemCalendar[kind];
  const withAppSide = async (side: SystemSide): Promise<Sides> => ({
    ...side,
    ...(await store.read((db) => readAppSide(db, side))),
  });

  const collections = new Map((await needed(system.collections())).map((each) => [each.id, each]));
  const now = currentMoment(ports.clock);
  const ids = chosenIds(choice).filter((id) => collections.has(id));
  const listed = await needed(system.list(ids, importSpan(now.date)));
  const first = await withAppSide({
    kind,
    choice,
    now,
    canWait: ports.lifecycle.isForeground(),
    collections,
    listed,
    searched: null,
    lookedUp: new Map(),
    items: byKey(listed),
    invitations: new Set(),
  });
  if (!mustSearch) {
    const sides = await lookUp(system, first);
    if (sides.lookedUp.size === 0 || !unlistedLinks(sides).some(mayHaveNewId(sides))) return sides;
  }

  const sides = await lookUp(system, await withAppSide(await search(system, first)));
  if (sides.searched?.length === 0 && [...sides.items.values()].some(isWithinSearch(sides)))
    throw refusal("sync.failed");
  return sides;
}
