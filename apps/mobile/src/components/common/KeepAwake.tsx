import { useKeepAwake } from "expo-keep-awake";

/** While it is rendered the screen doesn't lock, which would suspend the app. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
