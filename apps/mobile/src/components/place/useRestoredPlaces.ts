import { useEffect, useEffectEvent } from "react";

import { readActivePlaces } from "@packages/core/queries/place/placeQueries";

import { useCore } from "../../hooks/useCore";
import { attempt } from "../../state/failures";
import { useRestored } from "../../state/restored";
import { useActivation } from "./useActivation";

/** A backup brings places back, but not the permission that they need. */
export function useRestoredPlaces(): void {
  const { store, ports } = useCore();
  const { isFresh } = useRestored();
  const activate = useActivation();

  const ask = useEffectEvent(async () => {
    useRestored.setState({ isFresh: false });
    if ((await store.read(readActivePlaces)).length === 0) return;
    if ((await ports.permissions.status("location")) === "unasked") await activate();
  });
  useEffect(() => {
    if (isFresh) void attempt(() => ask());
  }, [isFresh]);
}
