import { addImported } from "@packages/core/commands/import/addImported";
import { exportCsv } from "@packages/core/services/import/exportCsv";
import { previewImport } from "@packages/core/services/import/previewImport";

import { lastShared } from "../backup/backupDriver";

/** Adds what the preview ticks. */
export async function importFile(app, name, content, onAdded?) {
  const preview = await previewImport(app, name, Buffer.from(content));
  const fresh = preview.tasks.filter(({ isKnown }) => !isKnown);
  return app.write((tx) => addImported(tx, fresh, preview.reminding, onAdded));
}

export async function moveByCsv(from, to) {
  await exportCsv(from);
  await importFile(to, "all.csv", await lastShared(from));
}
