import { z } from "zod";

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

export const manifestSchema = manifestHeadSchema.extend({
  format: z.literal(BACKUP_FORMAT),
  createdAt: z.iso.datetime(),
  /** Null when the app that made the backup could not read its own database. */
  counts: countsSchema.nullable(),
  entries: z
    .array(
      z.object({
        path: z.string().refine((path) => path === DATABASE_PATH || isMediaPath(path)),
        size: z.int().nonnegative(),
        crc32: z.hex().length(8),
      }),
    )
    .refine((entries) => new Set(entries.map(({ path }) => path)).size === entries.length),
});
export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestEntry = Manifest["entries"][number];
