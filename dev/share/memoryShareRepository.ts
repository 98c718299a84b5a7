import type { ShareRepository, StoredList } from "@apps/backend/feature/share/shareRepository";
import { createEmitter } from "@packages/core/emitter";

export function createMemoryRepository(): ShareRepository {
  const rows = new Map<string, StoredList>();
  const changes = createEmitter<string>();

  function store(shareId: string, row: StoredList): void {
    rows.set(shareId, row);
    changes.emit(shareId);
  }

  return {
    find: async (shareId) => rows.get(shareId) ?? null,
    async replace(shareId, expected, next) {
      if ((rows.get(shareId)?.revision ?? null) !== expected) return false;
      store(shareId, next);
      return true;
    },
    async eraseUntouchedSince(cutoff) {
      for (const [shareId, row] of rows)
        if (row.list && row.touchedAt < cutoff)
          store(shareId, { ...row, list: null, revision: crypto.randomUUID() });
    },
    onChange: changes.subscribe,
    close: async () => {},
  };
}
