import { type Setting, readSetting, writeSetting } from "@packages/core/rows/settings/setting";

import { attempt } from "../state/failures";
import { useCore } from "./useCore";
import { useLiveQuery } from "./useLiveQuery";

/** The value is undefined until it has been read. */
export function useSetting<Value>(setting: Setting<Value>) {
  const { store } = useCore();
  const value = useLiveQuery(readSetting<Value>, setting);
  const change = (next: Value) =>
    attempt(() => store.write((tx) => writeSetting(tx, setting, next)));
  return [value, change] as const;
}
