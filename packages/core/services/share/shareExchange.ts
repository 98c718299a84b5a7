import { CHECK_EVERY_MS, isRecentCheck } from "@packages/domain/share/lastCheck";
import { and, eq, isNotNull } from "drizzle-orm";

import { applyLinkTicks } from "../../commands/share/applyLinkTicks";
import { findShare, updateShare } from "../../rows/share/shareRows";
import { type Share, shareChanges, shares } from "../../rows/share/shareTables";
import type { Tx } from "../../store/store";
import type { Core } from "../core";
import { preparePublication } from "./preparePublication";
import type { Answer, ShareClient } from "./shareClient";
import { queueChange, updateOutbox } from "./shareOutbox";

// A phone pauses its link when the server shows a higher `seq` than its own. The phone that served
// the link before may have counted on while offline, so the one that takes over skips well ahead.
const TAKEOVER_SEQ_GAP = 1000;

const isFromServer = ({ kind }: Answer) => kind !== "failed" && kind !== "unchanged";

async function receive(tx: Tx, shareId: string, answer: Answer): Promise<void> {
  const share = await findShare(tx.db, shareId);
  if (!share) return;
  const update = (patch: Partial<Share>) => updateShare(tx, shareId, patch);
  const seq = answer.kind === "view" ? answer.view.seq : 0;

  if (share.state === "revoking") {
    // A restore ends only the links that this phone serves.
    const isAnotherPhones = seq > (share.seqBeforeRestore ?? seq);
    if (answer.kind === "revoked" || isAnotherPhones) {
      await tx.db.delete(shares).where(eq(shares.id, shareId));
      return;
    }
  } else if (answer.kind === "revoked" || (answer.kind === "unknown" && share.confirmedSeq > 0))
    return update({ state: "revoked" });

  // Stopping a paused link takes it over too, to collect its ticks.
  if (share.state === "resuming" || (share.state === "revoking" && seq > share.seq)) {
    await update({
      state: share.state === "resuming" ? "active" : "revoking",
      seq: Math.max(seq, share.seq) + TAKEOVER_SEQ_GAP,
      seqBeforeRestore: null,
    });
    await queueChange(tx, share);
  } else if (seq > share.seq) {
    if (share.state === "active") await update({ state: "paused" });
    return;
  }

  // A server that was restored from its own backup lacks ticks that nobody took back.
  if (answer.kind !== "view" || seq < share.confirmedSeq) return;
  const { items, removed = [] } = answer.view;
  // Noting the time wakes the reconciler again, so it is not noted every time.
  if (!isRecentCheck(share.checkedAt, tx.now.instant, CHECK_EVERY_MS / 2))
    await update({ checkedAt: tx.now.instant });
  if (seq === share.confirmedSeq) return applyLinkTicks(tx, share, answer.view, items);

  // An item that left the list never got the owner's last tick, so it looks as if a recipient had
  // taken that tick back. Only the outbox shows otherwise, so removed items are applied once,
  // before it is emptied.
  await applyLinkTicks(tx, share, answer.view, [...items, ...removed]);
  await update({ confirmedSeq: seq });
  if (seq === share.seq)
    await tx.db
      .delete(shareChanges)
      .where(and(eq(shareChanges.shareId, shareId), isNotNull(shareChanges.sentAt)));
}

/**
 * Brings one link and the server into step, and returns the last answer. It looks before it sends,
 * so that it never overwrites a phone that has taken the link over. It empties a link before it
 * revokes it: that ends the ticking, and the answer brings the last ticks.
 */
export async function exchange(
  { store, ports }: Core,
  { id: shareId, state, seq }: Share,
  client: ShareClient,
): Promise<Answer> {
  const isNew = state === "active" && seq === 0;
  const found: Answer = isNew ? { kind: "unknown" } : await client.look();
  if (!isFromServer(found)) return found;

  const { publication, isRevoking } = await store.write(async (tx) => {
    await receive(tx, shareId, found);
    // What the ticks changed goes out with this publication, so it can't wait for the commit.
    await updateOutbox(tx);
    const share = await findShare(tx.db, shareId);
    const view = found.kind === "view" ? found.view : null;
    const isRevoking = share?.state === "revoking";
    const isServedHere = share?.state === "active" || (isRevoking && view && view.seq <= share.seq);
    return {
      publication: isServedHere ? await preparePublication(tx, share, view, ports.region()) : null,
      isRevoking,
    };
  });

  async function takeIn(answer: Answer): Promise<Answer> {
    if (isFromServer(answer)) await store.write((tx) => receive(tx, shareId, answer));
    return answer;
  }
  const last = publication ? await takeIn(await client.publish(publication)) : found;
  return isRevoking && isFromServer(last) ? takeIn(await revoke(client)) : last;
}

/** Anything can answer 204. Only the 410 that follows proves that the server has erased the list. */
async function revoke(client: ShareClient): Promise<Answer> {
  const sent = await client.revoke();
  if (sent.kind === "failed" && sent.retryAfterMs > 0) return sent;
  const after = await client.look();
  return after.kind === "revoked" ? after : { kind: "failed", retryAfterMs: 0 };
}
