import { useState } from "react";

/** A query's limit, which grows as its list is scrolled. */
export function usePaging(pageSize = 40) {
  const [limit, setLimit] = useState(pageSize);
  /** Pass how many rows were read: fewer than the limit means that there are no more. */
  const showMore = (rowCount: number) =>
    setLimit(rowCount < limit ? limit : limit + Math.max(pageSize, Math.floor(limit / 2)));
  return { limit, showMore, restart: () => setLimit(pageSize) };
}
