import { sql } from "drizzle-orm";

import { MEDIA_FOLDER } from "../../store/mediaHolds";
import type { Core } from "../core";

/** In bytes. */
export type StorageUse = { media: number; database: number; free: number };

export async function measureStorage({ ports: { files }, store }: Core): Promise<StorageUse> {
  const [media, [database], free] = await Promise.all([
    files.folderBytes(MEDIA_FOLDER),
    store.read((db) =>
      db.get<[number]>(sql`select page_count * page_size from pragma_page_count, pragma_page_size`),
    ),
    files.freeBytes(),
  ]);
  return { media, database, free };
}
