import { dueKindOf } from "@packages/domain/draft/dueKind";
import { suggestFromPages } from "@packages/domain/draft/suggestFromPages";
import { momentAt } from "@packages/domain/time/timeZone";

import { completeSchedule, takeOfferedDate } from "../../commands/reading/offerCommands";
import { readPages } from "../../queries/page/pageQueries";
import type { Core } from "../core";

/**
 * The date is set at once. What it would have brought before Save, its repeat and a document's
 * reminders, follows when the pages have been searched, which takes a while for a long letter.
 */
export async function acceptDateOffer({ store, ports }: Core, taskId: string): Promise<void> {
  const offer = await store.write((tx) => takeOfferedDate(tx, taskId));
  if (!offer) return;
  const pages = await store.read((db) => readPages(db, { taskId }));
  const addedAt = momentAt(offer.since, ports.clock.timeZone());
  const { found, document } = await suggestFromPages(pages, addedAt, ports.region().tag);
  const schedule = { due: offer.due, repeatRule: found?.repeatRule, kind: dueKindOf(document) };
  await store.write((tx) => completeSchedule(tx, taskId, schedule));
}
