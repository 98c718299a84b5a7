import type { FileWriter } from "@packages/platform/files";
import type { Ports } from "@packages/platform/ports";

import { refusal } from "../../lib/refusal";
import { createWorkFolder } from "../../store/workFolder";
import type { Core } from "../core";

const MIME_TYPES = {
  jpg: "image/jpeg",
  pdf: "application/pdf",
  csv: "text/csv",
  zip: "application/zip",
};

export async function readFile({ ports }: Core, path: string): Promise<Uint8Array> {
  const reader = await ports.files.openReader(path);
  if (!reader) throw refusal("send.missing");
  return reader.read(0, reader.size).finally(reader.close);
}

/** The share sheet takes its file away, so it is never given a stored one. */
export async function sendNewFile<Result>(
  { files, sharing }: Ports,
  name: string,
  extension: keyof typeof MIME_TYPES,
  fill: (writer: FileWriter) => Promise<Result>,
): Promise<Result> {
  const folder = createWorkFolder(files);
  const path = folder.pathOf(`sent.${extension}`);
  try {
    const writer = await files.openWriter(path);
    const result = await fill(writer).finally(writer.close);
    const uri = await files.uriOf(path);
    if (!uri) throw refusal("send.missing");
    await sharing.shareFile({ uri, name: `${name}.${extension}`, mimeType: MIME_TYPES[extension] });
    return result;
  } finally {
    await folder.remove();
  }
}
