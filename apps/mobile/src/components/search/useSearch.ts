import { useEffect, useState } from "react";

import { createMatchMemory } from "@packages/core/queries/search/matchMemory";
import {
  type SearchScope,
  findTasksHolding,
  searchTasks,
} from "@packages/core/queries/search/searchQuery";
import type { Db } from "@packages/core/store/store";
import { searchWords } from "@packages/domain/search/searchText";

import { useCore } from "../../hooks/useCore";
import { useLatestCallback } from "../../hooks/useLatestCallback";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { usePaging } from "../../hooks/usePaging";

const PAGE_SIZE = 20;

/** `whileBlank` is what is listed before anything is typed. */
export function useSearch(scope: SearchScope, whileBlank: SearchScope) {
  const { store } = useCore();
  const [{ findMatches, noteChange }] = useState(createMatchMemory);
  useEffect(() => store.onChange(noteChange), [store, noteChange]);

  const [query, setQuery] = useState("");
  const { limit, showMore, restart } = usePaging(PAGE_SIZE);
  const isBlank = searchWords(query).length === 0;
  const today = useNow().date;
  const listed = isBlank ? whileBlank : scope;
  const result = useLiveQuery(searchTasks, query, listed, limit, today, findMatches);
  return {
    query,
    result,
    changeQuery(next: string) {
      setQuery(next);
      restart();
    },
    readAll: (db: Db, most: number) => findTasksHolding(db, searchWords(query), scope, most, today),
    showMore: useLatestCallback(() => showMore(result?.tasks.length ?? 0)),
  };
}
