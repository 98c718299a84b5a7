import { useCallback, useState } from "react";

import type { Db } from "@packages/core/store/store";
import { watchQuery } from "@packages/core/store/watchQuery";
import { dequal } from "dequal";
import { useErrorBoundary } from "react-error-boundary";

import { useCore } from "./useCore";
import { useStable } from "./useStable";
import { useWhileVisible } from "./useWhileVisible";

/**
 * The answer of a named query, kept current while its screen shows. It is undefined until the
 * first answer, and when the arguments change the last answer stays until the next one.
 */
export function useLiveQuery<Args extends unknown[], Result>(
  query: (db: Db, ...args: Args) => Promise<Result>,
  ...args: Args
): Result | undefined {
  const { store } = useCore();
  const { showBoundary } = useErrorBoundary();
  const [result, setResult] = useState<Result>();
  const stableArgs = useStable(args);

  useWhileVisible(
    useCallback(() => {
      const show = (next: Result) => setResult((shown) => (dequal(shown, next) ? shown : next));
      return watchQuery(store, (db) => query(db, ...stableArgs), show, showBoundary);
    }, [store, query, stableArgs, showBoundary]),
  );
  return result;
}
