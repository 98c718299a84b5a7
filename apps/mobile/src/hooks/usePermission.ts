import { useCallback } from "react";

import type { PermissionKind, PermissionState } from "@packages/platform/permissions";
import { create } from "zustand";

import { attempt } from "../state/failures";
import { useCore } from "./useCore";
import { useWhileVisible } from "./useWhileVisible";

// Shared, so that an answer given in a sheet reaches the banner behind it.
const useKnownStates = create<Partial<Record<PermissionKind, PermissionState>>>(() => ({}));

function remember(kind: PermissionKind, state: PermissionState): PermissionState {
  useKnownStates.setState({ [kind]: state });
  return state;
}

/** A permission's state, read again when the person comes back from the system's settings. */
export function usePermission(kind: PermissionKind) {
  const { permissions, lifecycle } = useCore().ports;

  useWhileVisible(
    useCallback(() => {
      const refresh = () => attempt(async () => remember(kind, await permissions.status(kind)));
      refresh();
      return lifecycle.onForegroundChange(refresh);
    }, [permissions, lifecycle, kind]),
  );

  return {
    state: useKnownStates((states) => states[kind]),
    request: useCallback(
      async () => remember(kind, await permissions.request(kind)),
      [permissions, kind],
    ),
    openSettings: () => attempt(permissions.openSettings),
  };
}
