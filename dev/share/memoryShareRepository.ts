import type { ShareRepository, StoredList } from "@apps/backend/feature/share/shareRepository";
import { storedBytes } from "@apps/backend/lib/writeSize";
import { createEmitter } from "@packages/core/lib/emitter";

export function createMemoryRepository(): ShareRepository {
  const rows = new Map<string, StoredList & { touchedDay: number }>();
  const serviceDays = new Set<string>();
  const changes = createEmitter<string>();

  function store(shareId: string, row: StoredList): void {
    rows.set(shareId, { ...row, touchedDay: serviceDays.size });
    changes.emit(shareId);
  }

  return {
    find: async (shareId) => rows.get(shareId) ?? null,
    async replace(shareId, expected, next) {
      if ((rows.get(shareId)?.revision ?? null) !== expected) return false;
      store(shareId, next);
      return true;
    },
    countServiceDay: async (date) => serviceDays.add(date).size,
    async eraseUntouchedSince(time, day) {
      for (const [shareId, row] of rows)
        if (row.list && row.touchedAt < time && row.touchedDay < day)
          store(shareId, { ...row, list: null, revision: crypto.randomUUID() });
    },
    totalBytes: async () => [...rows.values()].reduce((sum, row) => sum + storedBytes(row), 0),
    onChange: changes.subscribe,
    close: async () => {},
  };
}
