import { useState } from "react";

import { countChangedSince, readCounts } from "@packages/core/queries/backup/backupQueries";
import { readListsLosingLinks } from "@packages/core/queries/share/shareQueries";
import type { List } from "@packages/core/rows/list/listTables";
import { restoreBackup } from "@packages/core/services/backup/restoreBackup";
import { type StagedBackup, stageBackup } from "@packages/core/services/backup/stageBackup";
import type { Core } from "@packages/core/services/core";
import type { Counts } from "@packages/domain/backup/manifest";
import { type Moment, momentAt } from "@packages/domain/time/timeZone";

import { useRestored } from "../../state/restored";
import { hideToast } from "../../state/toast";
import type { Job } from "./useBackupJob";

export type RestoreOffer = {
  staged: StagedBackup;
  madeAt: Moment;
  /** Null when the phone's database is damaged. */
  onPhone: Counts | null;
  changedSince: number;
  losingLinks: List[];
  answer(isConfirmed: boolean): void;
};

/** Picks a backup, checks it, and restores it once the `offer` is accepted. */
export function useImport() {
  const [offer, setOffer] = useState<RestoreOffer | null>(null);

  async function ask(
    { ports, store }: Core,
    staged: StagedBackup,
    signal: AbortSignal,
    isDamaged: boolean,
  ) {
    const madeAt = momentAt(staged.createdAt, ports.clock.timeZone());
    const onPhone = isDamaged ? null : await store.read(readCounts);
    const changedSince = await store.read((db) => countChangedSince(db, staged.createdAt));
    const losingLinks = await store.read((db) => readListsLosingLinks(db, staged.shareIds));
    if (signal.aborted) return false;
    return new Promise<boolean>((answer) => {
      signal.addEventListener("abort", () => answer(false));
      setOffer({ staged, madeAt, onPhone, changedSince, losingLinks, answer });
    }).finally(() => setOffer(null));
  }

  /** False when the person thought better of it. */
  async function importInto(
    core: Core,
    { begin, signal }: Job,
    { isDamaged = false } = {},
  ): Promise<boolean> {
    const onProgress = begin("checking");
    const file = await core.ports.sharing.pickDocument();
    if (file === "cancelled") return false;
    const staged = await stageBackup(core, file, onProgress);
    try {
      if (!(await ask(core, staged, signal, isDamaged))) return false;
      // An Undo that is still on offer belongs to the old data.
      hideToast();
      await restoreBackup(core, staged, begin("restoring"));
      useRestored.setState({ isFresh: true });
      return true;
    } finally {
      await staged.folder.remove();
    }
  }

  return { offer, importInto };
}
