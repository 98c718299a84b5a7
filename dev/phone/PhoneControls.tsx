import type { PermissionKind, PermissionState } from "@packages/platform/permissions";

import { Choice, Section, Toggle } from "../panel/controls";
import { devPhone, usePhoneState } from "./devPhone";

const KINDS: PermissionKind[] = [
  "camera",
  "notifications",
  "microphone",
  "speech",
  "location",
  "calendar",
  "reminders",
];
const STATES: PermissionState[] = ["unasked", "granted", "denied", "unavailable"];

/** On a phone these change in the system's settings, and then the person comes back to the app. */
function inSystemSettings(change: () => void): void {
  change();
  devPhone.lifecycle.setForeground(true);
}

export function PhoneControls() {
  const { permissions, isStorageLow, isDiskFull, isOffline } = usePhoneState();
  return (
    <Section title="Phone settings">
      <Toggle
        label="Airplane mode"
        isOn={isOffline}
        onChange={(isOn) => usePhoneState.setState({ isOffline: isOn })}
      />
      <Toggle
        label="Storage is low"
        isOn={isStorageLow}
        onChange={(isOn) => inSystemSettings(() => usePhoneState.setState({ isStorageLow: isOn }))}
      />
      <Toggle
        label="Disk is full"
        isOn={isDiskFull}
        onChange={(isOn) => inSystemSettings(() => usePhoneState.setState({ isDiskFull: isOn }))}
      />
      {KINDS.map((kind) => (
        <Choice
          key={kind}
          label={`${kind} permission`}
          value={permissions[kind] ?? "unasked"}
          options={STATES}
          onChange={(state) => inSystemSettings(() => devPhone.permissions.set(kind, state))}
        />
      ))}
    </Section>
  );
}
