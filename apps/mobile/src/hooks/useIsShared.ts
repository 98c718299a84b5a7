import { readSharedListIds } from "@packages/core/queries/share/shareQueries";

import { useLiveQuery } from "./useLiveQuery";

/** Tells whether a link shows the titles of a list's tasks. */
export function useIsShared(): (listId: string) => boolean {
  const listIds = useLiveQuery(readSharedListIds);
  return (listId) => listIds?.includes(listId) ?? false;
}
