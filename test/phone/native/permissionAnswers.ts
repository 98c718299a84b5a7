import type { PermissionKind, PermissionState } from "@packages/platform/permissions";

import { NativeError } from "../host/bridge";
import type { Device } from "../host/device";

/** expo-modules-core's `PermissionResponse`. */
export const permissionAnswer = (state: PermissionState) => ({
  status: state === "unasked" ? "undetermined" : state,
  granted: state === "granted",
  canAskAgain: state !== "denied",
  expires: "never",
});

/** A module's pair of functions for one permission: `get${name}` and `request${name}`. */
export const permissionFunctions = (
  { permissions }: Device,
  kind: PermissionKind,
  name: string,
) => ({
  [`get${name}`]: async () => permissionAnswer(await permissions.status(kind)),
  [`request${name}`]: async () => permissionAnswer(await permissions.request(kind)),
});

export async function demandPermission(phone: Device, kind: PermissionKind): Promise<void> {
  if ((await phone.permissions.status(kind)) !== "granted")
    throw new NativeError("ERR_MISSING_PERMISSIONS", `The ${kind} permission is required`);
}
