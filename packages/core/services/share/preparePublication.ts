import { ITEMS_MAX, type OwnerView, type Publication } from "@packages/domain/share/shareProtocol";
import type { Region } from "@packages/domain/time/region";
import { listLabel } from "@packages/i18n/listLabel";
import { eq, inArray, or } from "drizzle-orm";

import { ORDER_BY } from "../../queries/list/listQueries";
import { readTranslator } from "../../queries/settings/translator";
import { toDoOnLink } from "../../queries/share/shareQueries";
import { requireList } from "../../rows/list/listRows";
import { readOutbox, readTicksByTask, updateShare } from "../../rows/share/shareRows";
import { type Share, shareChanges } from "../../rows/share/shareTables";
import { tasks } from "../../rows/task/taskTables";
import type { Tx } from "../../store/store";
import { recentlyDoneIn } from "./shareOutbox";

type Content = Pick<Publication, "name" | "items">;

/** All that ever leaves the phone. Where there is not room for everything, open tasks come first. */
async function readContent(tx: Tx, share: Share, region: Region): Promise<Content> {
  const list = await requireList(tx.db, share.listId ?? "");
  const order = ORDER_BY[list.taskOrder];
  const chosen = tx.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(or(toDoOnLink(list.id, tx.now), recentlyDoneIn(tx, share)))
    .orderBy(eq(tasks.status, "done"), order)
    .limit(ITEMS_MAX);
  const items = await tx.db
    .select({ id: tasks.id, title: tasks.title, status: tasks.status })
    .from(tasks)
    .where(inArray(tasks.id, chosen))
    .orderBy(order);
  const ticks = await readTicksByTask(
    tx.db,
    share.id,
    items.map((item) => item.id),
  );
  return {
    name: listLabel(list, (await readTranslator(tx.db, region)).t),
    items: items
      // A clock that is set back makes tasks recent that never got a tick, and would show as open.
      .filter(({ id, status }) => status === "open" || ticks.get(id)?.length)
      .map(({ id, title }) => ({ id, title, ticks: ticks.get(id) ?? [] })),
  };
}

const digestOf = ({ name, items }: Content) =>
  JSON.stringify([name, items.map(({ id, title, ticks }) => [id, title, [...ticks].sort()])]);

/** The next PUT, with the whole outbox in it. Null when the server shows all of it already. */
export async function preparePublication(
  tx: Tx,
  share: Share,
  view: OwnerView | null,
  region: Region,
): Promise<Publication | null> {
  const content =
    view && share.state === "revoking"
      ? { name: view.name, items: [] }
      : await readContent(tx, share, region);
  const outbox = await readOutbox(tx.db, share.id);
  const ofShare = eq(shareChanges.shareId, share.id);

  // While the server shows a lower `seq`, an earlier PUT may still arrive, so a newer one must be
  // sent to supersede it.
  if (
    view?.seq === share.seq &&
    outbox.retract.size === 0 &&
    digestOf(view) === digestOf(content)
  ) {
    if (!outbox.isEmpty) await tx.db.delete(shareChanges).where(ofShare);
    return null;
  }

  const seq = share.seq + 1;
  await updateShare(tx, share.id, { seq });
  await tx.db.update(shareChanges).set({ sentAt: tx.now.instant }).where(ofShare);
  return { v: 1, seq, ...content, retract: [...outbox.retract], seenSeq: share.confirmedSeq };
}
