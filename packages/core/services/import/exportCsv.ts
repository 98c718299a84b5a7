import { writeCsv } from "@packages/domain/import/csv/writeCsv";
import { asFileName } from "@packages/domain/send/fileName";

import { refusal } from "../../lib/refusal";
import { readExportRows } from "../../queries/import/exportRows";
import { readTranslator } from "../../queries/settings/translator";
import { currentMoment } from "../../store/store";
import type { Core } from "../core";
import { sendNewFile } from "../send/sendFile";

/** Offers one list, or all of them, in the share sheet. */
export async function exportCsv(core: Core, listId?: string): Promise<void> {
  const region = core.ports.region();
  const now = currentMoment(core.ports.clock);
  const { listName, header, rows } = await core.store.read(async (db) =>
    readExportRows(db, await readTranslator(db, region), now, listId),
  );
  if (rows.length === 0) throw refusal("imports.nothingToExport");
  const bytes = await writeCsv([header, ...rows], region.tag);
  await sendNewFile(core.ports, `${asFileName(listName ?? "")} ${now.date}`, "csv", (writer) =>
    writer.write(bytes),
  );
}
