import type { PublicItem } from "@packages/domain/share/shareProtocol";

/** "2 of 6 done". The server writes it first, and the script keeps it current. */
export const progressText = (pattern: string, items: PublicItem[]): string =>
  pattern
    .replace("{done}", String(items.filter((item) => item.done).length))
    .replace("{total}", String(items.length));
