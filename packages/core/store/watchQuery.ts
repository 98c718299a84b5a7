import type { Unsubscribe } from "@packages/platform/subscription";

import type { Query, Store } from "./store";

/** Answers now, and again after each commit to a table that the query has read. */
export function watchQuery<Result>(
  store: Store,
  query: Query<Result>,
  onResult: (result: Result) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  const tables = new Set<string>();
  let newest: Promise<Result> | null = null;

  const refresh = () => {
    const reading = store.read(query, tables);
    newest = reading;
    reading.then(
      (result) => reading === newest && onResult(result),
      (error) => reading === newest && onError(error),
    );
  };

  const unsubscribe = store.onChange((changed) => {
    if ([...changed].some((table) => tables.has(table))) refresh();
  });
  refresh();

  return () => {
    newest = null;
    unsubscribe();
  };
}
