export type PhotoFile = { filePath: string; width: number; height: number };

/** Spread it into an attachment draft. */
export type StoredPhoto = PhotoFile & { thumbnailPath: string };
