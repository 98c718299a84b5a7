import type { Files } from "@packages/platform/files";
import type { Sharing } from "@packages/platform/sharing";

import type { FakePhone } from "./fakePhone";

/** A file outside the app, which any pretend phone can pick. */
export type KeptFile = { files: Files; path: string };

export function createFakeSharing({ files }: FakePhone) {
  const shared: (KeptFile & { name: string; mimeType: string })[] = [];
  const sharedTexts: string[] = [];
  let choice: KeptFile | null = null;

  const sharing: Sharing = {
    async shareFile({ uri, name, mimeType }) {
      const path = `outgoing/${shared.length}/${name}`;
      await files.adopt(uri, path);
      shared.push({ files, path, name, mimeType });
    },
    shareText: async (text) => void sharedTexts.push(text),
    pickDocument: async () => (await choice?.files.openReader(choice.path)) ?? "cancelled",
    async pickFile() {
      const original = await choice?.files.openReader(choice.path);
      if (!choice || !original) return "cancelled";
      const name = choice.path.replace(/.*\//, "");
      const copy = await files.openWriter(`picked/${name}`);
      await copy.write(await original.read(0, original.size));
      await Promise.all([copy.close(), original.close()]);
      const uri = String(await files.uriOf(`picked/${name}`));
      return { uri, name, mimeType: "", size: original.size };
    },
  };

  return {
    ...sharing,
    shared,
    sharedTexts,
    /** What the user picks from now on; null closes the picker. */
    choose(file: KeptFile | null): void {
      choice = file;
    },
  };
}
