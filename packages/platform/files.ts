/**
 * A temporary copy of a file from outside, which the app may move or delete. Its name and type are
 * as the other app gave them, and may be wrong or empty.
 */
export type ReceivedFile = { uri: string; name: string; mimeType: string; size: number };

export type FileReader = {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
};

export type FileWriter = {
  /** Appends, or overwrites from `offset`. */
  write(bytes: Uint8Array, offset?: number): Promise<void>;
  close(): Promise<void>;
};

/** The app's own folder. Paths are relative to it, and folders appear as needed. */
export type Files = {
  /** Moves in a temporary file, as the camera or the image editor left it. */
  adopt(uri: string, path: string): Promise<void>;
  /** Deletes a temporary copy that the camera or a picker made. Any other file is left alone. */
  discard(uri: string): Promise<void>;
  /** An address that an image view or a player can load; null when the file is missing. */
  uriOf(path: string): Promise<string | null>;
  /** Null when the file is missing. */
  sizeOf(path: string): Promise<number | null>;
  /** The CRC-32 of a file that is there, from 0 to 2³² - 1. */
  checksumOf(path: string): Promise<number>;
  /** Whether a file that is there has these bytes from `offset` on. */
  hasBytes(path: string, offset: number, bytes: Uint8Array): Promise<boolean>;
  /** Null when the file is missing. */
  openReader(path: string): Promise<FileReader | null>;
  /** Starts the file afresh. */
  openWriter(path: string): Promise<FileWriter>;
  move(from: string, to: string): Promise<void>;
  /** The paths of the files directly in a folder. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** The size of the files in a folder; 0 when it is missing. */
  folderBytes(folder: string): Promise<number>;
  freeBytes(): Promise<number>;
};
