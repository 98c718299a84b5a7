import { DATABASE_PATH } from "@packages/domain/backup/manifest";

import { lastBackupSetting } from "../../queries/backup/backupHint";
import { writeSetting } from "../../rows/settings/setting";
import type { Core } from "../core";
import { withDatabaseFile } from "./databaseFile";
import { type OnProgress, trackProgress } from "./progress";
import { RESTORE_STEPS } from "./restoreSteps";
import type { StagedBackup } from "./stageBackup";

/** Replaces all data with a staged backup's. If it rejects, the old data is all still there. */
export async function restoreBackup(
  { ports, store }: Core,
  { folder, newMedia, createdAt }: StagedBackup,
  onProgress?: OnProgress,
): Promise<void> {
  const advance = trackProgress(newMedia.length + 1, onProgress);
  const databasePath = folder.pathOf(DATABASE_PATH);
  try {
    // Old and new files lie side by side. The sweep removes whichever the database doesn't name.
    for (const path of newMedia) {
      await ports.files.move(folder.pathOf(path), path);
      await advance(1);
    }
    await advance(1);
    await store.replaceFrom(databasePath, (phone) =>
      withDatabaseFile(ports, databasePath, (staged) =>
        staged.write(async (backup) => {
          for (const step of RESTORE_STEPS) await step(backup, phone);
          await writeSetting(backup, lastBackupSetting, createdAt);
        }),
      ),
    );
  } finally {
    await folder.remove();
  }
}
