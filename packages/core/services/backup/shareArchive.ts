import type { Ports } from "@packages/platform/ports";

import type { OnProgress } from "./progress";
import { createWorkFolder } from "./workFolder";
import { type Contents, writeArchive } from "./writeArchive";

/** Writes a zip and offers it in the share sheet. */
export async function shareArchive(
  { files, sharing }: Ports,
  name: string,
  contents: Contents,
  onProgress?: OnProgress,
) {
  const folder = createWorkFolder(files);
  try {
    const written = await writeArchive(files, folder.pathOf(name), contents, onProgress);
    const uri = await files.uriOf(folder.pathOf(name));
    if (!uri) throw new Error("The zip was removed before it could be shared");
    await sharing.shareFile({ uri, name, mimeType: "application/zip" });
    return written;
  } finally {
    await folder.remove();
  }
}
