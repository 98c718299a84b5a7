import { useMemo } from "react";

import { reorderList } from "@packages/core/commands/list/reorder";
import { readCountedLists } from "@packages/core/queries/list/listQueries";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";

export function useLists() {
  const { store } = useCore();
  const lists = useLiveQuery(readCountedLists, useNow().date);
  const inbox = lists?.find((list) => list.isInbox);
  const own = useMemo(() => lists?.filter((list) => !list.isInbox) ?? [], [lists]);
  const reorder = (id: string, position: number) =>
    store.write((tx) => reorderList(tx, id, position));
  return { inbox, own, reorder };
}
