import { isTooLarge } from "@packages/domain/import/importFile";
import { readImport } from "@packages/domain/import/readImport";
import type { ReceivedFile } from "@packages/platform/files";

import { refusal } from "../../lib/refusal";
import { readImportPreview } from "../../queries/import/importPreview";
import { readTranslator } from "../../queries/settings/translator";
import { currentMoment } from "../../store/store";
import { createWorkFolder } from "../../store/workFolder";
import type { Core } from "../core";
import { readFile } from "../send/sendFile";

/** The file's content. Its temporary copy is gone afterwards. */
export async function takeImportFile(core: Core, { uri, size }: ReceivedFile): Promise<Uint8Array> {
  const { files } = core.ports;
  const folder = createWorkFolder(files);
  const path = folder.pathOf("tasks");
  try {
    await files.adopt(uri, path);
    if (isTooLarge(size)) throw refusal("imports.fault.tooLarge");
    return await readFile(core, path);
  } finally {
    await folder.remove();
  }
}

/** What the file would add. Nothing is stored. */
export async function previewImport(
  { store, ports }: Core,
  name: string,
  bytes: Uint8Array,
  isMonthFirst?: boolean,
) {
  const region = ports.region();
  const now = currentMoment(ports.clock);
  const reading = await readImport(bytes, { now, locale: region.tag, isMonthFirst });
  if ("fault" in reading) throw refusal(`imports.fault.${reading.fault}`, reading);
  return store.read(async (db) =>
    readImportPreview(db, reading, name, (await readTranslator(db, region)).t),
  );
}
