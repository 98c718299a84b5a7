import type { FileReader, ReceivedFile } from "./files";

/** `name` is what the receiver sees, with its extension. */
export type OutgoingFile = { uri: string; name: string; mimeType: string };

export type Sharing = {
  /**
   * Takes over a temporary file and offers it in the share sheet. Resolves when the sheet has
   * closed; neither system says whether the file went anywhere.
   */
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Lets the user choose a file of any kind. The original is only ever read. */
  pickDocument(): Promise<FileReader | "cancelled">;
  /** Offers files of these types. A system may still let another one through. */
  pickFile(mimeTypes: string[]): Promise<ReceivedFile | "cancelled">;
};
