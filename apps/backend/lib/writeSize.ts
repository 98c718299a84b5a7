import { ROW_BYTES } from "@infra/drizzle/schema/sharedLists";
import type { SharedList } from "@packages/domain/share/sharedList";

type Row = { list: SharedList | null };

/** `bytes` is the whole list after the write, and `addedBytes` is negative when it shrinks. */
export type WriteSize = { isNewList: boolean; bytes: number; addedBytes: number };

export const storedBytes = ({ list }: Row): number =>
  ROW_BYTES + (list ? Buffer.byteLength(JSON.stringify(list)) : 0);

export function sizeOfWrite(before: Row | null, after: Row): WriteSize {
  const bytes = storedBytes(after);
  return { isNewList: !before, bytes, addedBytes: bytes - (before ? storedBytes(before) : 0) };
}
