import { z } from "zod";

import { giveWay, mapInTurns } from "../time/giveWay";

/** Goes up when the zip's layout changes. The database carries its own version. */
export const BACKUP_FORMAT = 1;
export const MANIFEST_PATH = "manifest.json";
export const DATABASE_PATH = "shuttertick.sqlite";

/** One plain name with an extension in the media folder, so a backup's path can reach nothing else. */
export const isMediaPath = (path: string): boolean => /^media\/\w[\w.-]{0,94}\.\w{1,4}$/.test(path);

export const COUNTED = ["lists", "tasks", "photos", "memos"] as const;
const countsSchema = z.record(z.enum(COUNTED), z.int().nonnegative());
export type Counts = z.infer<typeof countsSchema>;

/** What every format, past or future, has in common. */
export const manifestHeadSchema = z.object({
  app: z.literal("Shuttertick"),
  format: z.unknown().optional(),
});

const manifestSchema = manifestHeadSchema.extend({
  format: z.literal(BACKUP_FORMAT),
  createdAt: z.iso.datetime(),
  /** Null when the app that made the backup could not read its own database. */
  counts: countsSchema.nullable(),
  entries: z.custom<unknown[]>(Array.isArray),
});

const entrySchema = z.object({
  path: z.string().refine((path) => path === DATABASE_PATH || isMediaPath(path)),
  size: z.int().nonnegative(),
  crc32: z.hex().length(8),
});

export type ManifestEntry = z.infer<typeof entrySchema>;
export type Manifest = Omit<z.infer<typeof manifestSchema>, "entries"> & {
  entries: ManifestEntry[];
};

/** Null unless all of it is sound. It can have thousands of entries, so they are checked in turns. */
export async function parseManifest(json: unknown): Promise<Manifest | null> {
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) return null;
  const parsed = await mapInTurns(manifest.entries, (entry) => entrySchema.safeParse(entry).data);
  await giveWay();
  const entries = parsed.filter((entry) => entry !== undefined);
  const paths = new Set(entries.map(({ path }) => path));
  return paths.size === parsed.length ? { ...manifest, entries } : null;
}
