import assert from "node:assert/strict";

import type { NativeCheck } from "../generatedProjects";

const METRICS_COMPONENTS = [
  "TransportBackendDiscovery",
  "JobInfoSchedulerService",
  "AlarmManagerSchedulerBroadcastReceiver",
];

export const check: NativeCheck = ({ manifest }) => {
  for (const name of METRICS_COMPONENTS)
    assert(manifest.includes(`.${name}" tools:node="remove"`), `Android keeps ML Kit's ${name}`);
};
