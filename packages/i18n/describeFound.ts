import type { Translate } from "./translate";

/** "5 photos, 1 voice memo". */
export const describeFound = (found: Record<"photos" | "memos", string[]>, t: Translate): string =>
  (["photos", "memos"] as const)
    .filter((kind) => found[kind].length > 0)
    .map((kind) => t(`rescue.${kind}`, { count: found[kind].length }))
    .join(", ");
