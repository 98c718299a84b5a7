import type { PermissionKind, PermissionState, Permissions } from "@packages/platform/permissions";

export type PermissionStates = Partial<Record<PermissionKind, PermissionState>>;

export type FakePermissions = Permissions & {
  stateOf(kind: PermissionKind): PermissionState;
  set(kind: PermissionKind, state: PermissionState): void;
};

type Options = {
  states?: PermissionStates;
  onChange?(states: PermissionStates): void;
  onOpenSettings?(): void;
};

/** Everything starts unasked, and the person says yes when asked. */
export function createFakePermissions({
  states = {},
  onChange,
  onOpenSettings,
}: Options = {}): FakePermissions {
  let current = states;
  const stateOf = (kind: PermissionKind) => current[kind] ?? "unasked";
  const set = (kind: PermissionKind, state: PermissionState) => {
    current = { ...current, [kind]: state };
    onChange?.(current);
  };
  return {
    set,
    stateOf,
    status: async (kind) => stateOf(kind),
    async request(kind) {
      if (stateOf(kind) === "unasked") set(kind, "granted");
      return stateOf(kind);
    },
    openSettings: async () => onOpenSettings?.(),
  };
}
