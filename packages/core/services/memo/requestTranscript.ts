import { oweTranscript } from "../../commands/memo/transcriptionCommands";
import type { Core } from "../core";

/** What a person's tap does: it may show the system's question. The reconciler does the rest. */
export async function requestTranscript(
  { ports, store, media }: Core,
  filePath: string,
): Promise<void> {
  media.hold([filePath]);
  await ports.permissions.request("speech");
  await store.write((tx) => oweTranscript(tx, filePath));
}
