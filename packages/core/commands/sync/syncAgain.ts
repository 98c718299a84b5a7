import { type Linked, ownerOf } from "@packages/domain/sync/link";
import type { SyncKind } from "@packages/domain/sync/systemItem";

import { requirePro } from "../../queries/pro/proGate";
import { readKept, readLeftBehind } from "../../queries/sync/stoppedLinks";
import { forgetLinks, readLinksBy, setLinkStates } from "../../rows/sync/linkRows";
import { updateSyncState } from "../../rows/sync/syncSettings";
import type { Tx } from "../../store/store";
import { restoreTask } from "../task/deleteTasks";
import { editTask } from "../task/editTask";

/** A kept task gets a new item. A kept item gets its task back, or a new one if that was erased. */
async function undoKeep(tx: Tx, { link, task }: Linked): Promise<void> {
  if (link.state === "unlinked" || !task) return forgetLinks(tx, [link]);
  await restoreTask(tx, task.id);
  const due = link.kind === "calendar" && !task.due && link.synced?.system.due;
  if (due) await editTask(tx, task.id, { due }, "sync");
  await setLinkStates(tx, [link], "linked");
}

/** Brings all that "Keep" took out of sync back into it. It deletes nothing. */
export async function startAfresh(tx: Tx, kind: SyncKind): Promise<void> {
  await requirePro(tx.db, "sync");
  for (const kept of await readKept(tx.db, kind, tx.now.date)) await undoKeep(tx, kept);
  await updateSyncState(tx, kind, { knowsItems: false });
}

/** Takes the app's items out of collections that it no longer writes to, and into the one that it does. */
export async function moveItems(tx: Tx, kind: SyncKind): Promise<void> {
  await requirePro(tx.db, "sync");
  const links = (await readLeftBehind(tx.db, kind, tx.now.date)).map(({ link }) => link);
  await setLinkStates(tx, links, "moving");
}

/** For one task that was kept, or whose item was left behind. */
export async function syncTaskAgain(tx: Tx, kind: SyncKind, taskId: string): Promise<void> {
  await requirePro(tx.db, "sync");
  for (const each of await readLinksBy(tx.db, kind, "taskId", [taskId])) {
    const { link } = each;
    if (link.state === "unlinked" || link.state === "ignored") await undoKeep(tx, each);
    else if (ownerOf(link) === "app") await setLinkStates(tx, [link], "moving");
  }
}
