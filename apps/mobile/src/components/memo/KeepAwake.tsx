import { useKeepAwake } from "expo-keep-awake";

/** While it is rendered the screen doesn't lock, which would end recording and playing. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
