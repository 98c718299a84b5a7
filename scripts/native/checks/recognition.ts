import assert from "node:assert/strict";

import type { NativeCheck } from "../generatedProjects";

const METRICS_COMPONENTS = [
  "TransportBackendDiscovery",
  "JobInfoSchedulerService",
  "AlarmManagerSchedulerBroadcastReceiver",
];

export const check: NativeCheck = ({ read, manifest }) => {
  assert(
    /^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'$/m.test(read("ios/Podfile")),
    "iOS would link ML Kit instead of using Vision",
  );
  for (const name of METRICS_COMPONENTS)
    assert(manifest.includes(`.${name}" tools:node="remove"`), `Android keeps ML Kit's ${name}`);
};
