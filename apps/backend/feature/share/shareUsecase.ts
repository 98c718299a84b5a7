import { type SharedList, applyTick, publish } from "@packages/domain/share/sharedList";
import type { Publication, TickRequest } from "@packages/domain/share/shareProtocol";
import { DAY_MS, wallFromMillis } from "@packages/domain/time/wallTime";

import { DEFAULT_STORAGE_LIMIT_MB } from "../../config";
import { shareError } from "../../lib/shareError";
import { type WriteSize, sizeOfWrite } from "../../lib/writeSize";
import { createListWaiters } from "./listWaiters";
import { type Change, type ListState, createListWriter } from "./listWriter";
import type { ShareRepository } from "./shareRepository";
import { createStorageLimit } from "./storageLimit";

const EXPIRY_DAYS = 180;

export type ShareUsecase = ReturnType<typeof createShareUsecase>;

/** Whoever asks for a write. `admit` throws if it is more than they may store. */
type Sender = { admit(size: WriteSize): void };
/** Someone whose secret gives this share id. */
export type Owner = { shareId: string; secretHash: string };

function requireList(state: ListState | null): ListState & { list: SharedList } {
  if (!state) throw shareError("unknown_list");
  if (!state.list) throw shareError("revoked");
  return { secretHash: state.secretHash, list: state.list };
}

function requireOwner(state: ListState | null, owner: Owner): void {
  if (state && state.secretHash !== owner.secretHash) throw shareError("wrong_secret");
}

/** The same state for the same list, so that a repeated request writes nothing. */
const withList = (state: ListState | null, secretHash: string, list: SharedList | null) =>
  state?.list === list ? state : { secretHash, list };

export function createShareUsecase(
  repository: ShareRepository,
  now: () => number = Date.now,
  storageLimitMb = DEFAULT_STORAGE_LIMIT_MB,
) {
  const write = createListWriter(repository, now);
  const waiters = createListWaiters(repository);
  const storage = createStorageLimit(repository, storageLimitMb);

  function writeFor(sender: Sender, shareId: string, change: Change): Promise<ListState> {
    // A change runs again when another copy wrote first, and must be counted only once.
    let isAdmitted = false;
    return write(shareId, (state) => {
      const next = change(state);
      if (next === state || isAdmitted) return next;
      const size = sizeOfWrite(state, next);
      storage.requireRoom(size);
      sender.admit(size);
      storage.add(size);
      isAdmitted = true;
      return next;
    });
  }

  return {
    async read(shareId: string, owner?: Owner): Promise<SharedList> {
      const stored = await repository.find(shareId);
      const { list } = requireList(stored);
      if (owner) requireOwner(stored, owner);
      // A look keeps a list from expiring. If noting it fails, the next look tries again.
      if (stored && Math.abs(now() - stored.touchedAt.getTime()) > DAY_MS)
        await write(shareId, requireList).catch(() => {});
      return list;
    },

    async publish(sender: Sender, owner: Owner, publication: Publication): Promise<SharedList> {
      const written = await writeFor(sender, owner.shareId, (state) => {
        requireOwner(state, owner);
        const list = publish(state && requireList(state).list, publication, now());
        return withList(state, owner.secretHash, list);
      });
      return requireList(written).list;
    },

    async tick(sender: Sender, shareId: string, request: TickRequest): Promise<SharedList> {
      const written = await writeFor(sender, shareId, (state) => {
        const { secretHash, list } = requireList(state);
        const ticked = applyTick(list, request, now());
        if (typeof ticked === "string") throw shareError(ticked);
        return withList(state, secretHash, ticked);
      });
      return requireList(written).list;
    },

    /** An unknown list gets a tombstone too, since its first PUT may still be on its way. */
    async revoke(sender: Sender, owner: Owner): Promise<void> {
      await writeFor(sender, owner.shareId, (state) => {
        requireOwner(state, owner);
        return withList(state, owner.secretHash, null);
      });
    },

    /**
     * Only the days on which the server ran count towards a list's end. A wrong clock adds one such
     * day, however far off it is, and an outage adds none.
     */
    async expire(): Promise<void> {
      const today = await repository.countServiceDay(wallFromMillis(now()).date);
      await repository.eraseUntouchedSince(
        new Date(now() - EXPIRY_DAYS * DAY_MS),
        today - EXPIRY_DAYS,
      );
    },

    measureStorage: storage.measure,
    checkHealth: () => repository.find(""),
    waitFor: waiters.until,
    stopWaiting: waiters.stop,
    close: repository.close,
  };
}
