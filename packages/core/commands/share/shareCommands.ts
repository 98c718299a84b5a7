import { SECRET_BYTES, secretFrom, shareIdOf } from "@packages/domain/share/shareIdentity";

import { requireList } from "../../rows/list/listRows";
import { findShareOfList, updateShare } from "../../rows/share/shareRows";
import { shares } from "../../rows/share/shareTables";
import type { Tx } from "../../store/store";

/** Makes a link with a new secret, unless the list has one that works. Returns its share id. */
export async function shareList(tx: Tx, listId: string): Promise<string> {
  await requireList(tx.db, listId);
  const earlier = await findShareOfList(tx.db, listId);
  if (earlier && earlier.state !== "revoked" && earlier.state !== "revoking") return earlier.id;
  if (earlier) await updateShare(tx, earlier.id, { listId: null, state: "revoking" });

  const secret = secretFrom(crypto.getRandomValues(new Uint8Array(SECRET_BYTES)));
  const id = shareIdOf(secret);
  await tx.db.insert(shares).values({ id, listId, secret, state: "active" });
  tx.changed.lists.add(listId);
  return id;
}

export async function stopSharing(tx: Tx, listId: string): Promise<void> {
  const share = await findShareOfList(tx.db, listId);
  if (!share) return;
  // A link that the server lost is revoked all the same, in case its database comes back.
  await updateShare(tx, share.id, {
    state: "revoking",
    listId: share.state === "revoked" ? null : listId,
    seqBeforeRestore: null,
  });
}

export async function resumeSharing(tx: Tx, listId: string): Promise<void> {
  const share = await findShareOfList(tx.db, listId);
  if (share?.state === "paused") await updateShare(tx, share.id, { state: "resuming" });
}
