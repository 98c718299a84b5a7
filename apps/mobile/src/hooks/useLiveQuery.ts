import { startTransition, use, useCallback, useEffect, useState } from "react";

import type { Db } from "@packages/core/store/store";
import { watchQuery } from "@packages/core/store/watchQuery";
import { NavigationContext } from "@react-navigation/native";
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
  const navigation = use(NavigationContext);
  const watch = useCallback(
    (onResult: (next: Result) => void) =>
      watchQuery(store, (db) => query(db, ...stableArgs), onResult, showBoundary),
    [store, query, stableArgs, showBoundary],
  );

  useWhileVisible(
    useCallback(
      () => watch((next) => setResult((shown) => (dequal(shown, next) ? shown : next))),
      [watch],
    ),
  );
  // A preloaded screen gets one answer, and its drawing gives way to any tap.
  useEffect(() => {
    if (!navigation || navigation.isFocused()) return;
    const stop = watch((first) => {
      stop();
      startTransition(() => setResult((shown) => (shown === undefined ? first : shown)));
    });
    return stop;
  }, [navigation, watch]);
  return result;
}
