/** `location` means "always", which geofences need. `reminders` is the iOS app of that name. */
export type PermissionKind =
  "camera" | "notifications" | "microphone" | "speech" | "location" | "calendar" | "reminders";

export type PermissionState = "granted" | "denied" | "unasked" | "unavailable";

export type Permissions = {
  status(kind: PermissionKind): Promise<PermissionState>;
  /** Shows the system's question where it still may, and gives the state afterwards. */
  request(kind: PermissionKind): Promise<PermissionState>;
  openSettings(): Promise<void>;
};
