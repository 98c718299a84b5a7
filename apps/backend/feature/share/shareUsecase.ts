import { type SharedList, applyTick, publish } from "@packages/domain/share/sharedList";
import type { Publication, TickRequest } from "@packages/domain/share/shareProtocol";
import { DAY_MS } from "@packages/domain/time/wallTime";

import { createListWaiters } from "./listWaiters";
import { type ListState, createListWriter } from "./listWriter";
import { shareError } from "./shareError";
import type { ShareRepository } from "./shareRepository";

const EXPIRY_DAYS = 180;

export type ShareUsecase = ReturnType<typeof createShareUsecase>;

/** Someone whose secret gives this share id. `admitNewList` throws if they may not add a list. */
export type Owner = { shareId: string; secretHash: string; admitNewList(): void };

function requireList(state: ListState | null): ListState & { list: SharedList } {
  if (!state) throw shareError("unknown_list");
  if (!state.list) throw shareError("revoked");
  return { secretHash: state.secretHash, list: state.list };
}

function requireOwner(state: ListState | null, owner: Owner): void {
  if (!state) owner.admitNewList();
  else if (state.secretHash !== owner.secretHash) throw shareError("wrong_secret");
}

/** The same state for the same list, so that a repeated request writes nothing. */
const withList = (state: ListState | null, secretHash: string, list: SharedList | null) =>
  state?.list === list ? state : { secretHash, list };

export function createShareUsecase(repository: ShareRepository, now: () => number = Date.now) {
  const write = createListWriter(repository, now);
  const waiters = createListWaiters(repository);

  return {
    async read(shareId: string, owner?: Owner): Promise<SharedList> {
      const stored = await repository.find(shareId);
      const { list } = requireList(stored);
      if (owner) requireOwner(stored, owner);
      // A look keeps a list from expiring. If noting it fails, the next look tries again.
      if (stored && now() - stored.touchedAt.getTime() > DAY_MS)
        await write(shareId, requireList).catch(() => {});
      return list;
    },

    async publish(owner: Owner, publication: Publication): Promise<SharedList> {
      const written = await write(owner.shareId, (state) => {
        requireOwner(state, owner);
        const list = publish(state && requireList(state).list, publication);
        return withList(state, owner.secretHash, list);
      });
      return requireList(written).list;
    },

    async tick(shareId: string, request: TickRequest): Promise<SharedList> {
      const written = await write(shareId, (state) => {
        const { secretHash, list } = requireList(state);
        const ticked = applyTick(list, request);
        if (typeof ticked === "string") throw shareError(ticked);
        return withList(state, secretHash, ticked);
      });
      return requireList(written).list;
    },

    /** An unknown list gets a tombstone too, since its first PUT may still be on its way. */
    async revoke(owner: Owner): Promise<void> {
      await write(owner.shareId, (state) => {
        requireOwner(state, owner);
        return withList(state, owner.secretHash, null);
      });
    },

    expire: () => repository.eraseUntouchedSince(new Date(now() - EXPIRY_DAYS * DAY_MS)),
    checkHealth: () => repository.find(""),
    waitFor: waiters.until,
    stopWaiting: waiters.stop,
    close: repository.close,
  };
}
