import { z } from "zod";

const photoFileSchema = z.object({ filePath: z.string(), width: z.number(), height: z.number() });
export type PhotoFile = z.infer<typeof photoFileSchema>;

export const storedPhotoSchema = photoFileSchema.extend({ thumbnailPath: z.string() });
/** Spread it into an attachment draft. */
export type StoredPhoto = z.infer<typeof storedPhotoSchema>;
