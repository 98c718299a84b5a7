import assert from "node:assert/strict";

import { expoModule } from "../host/define";

export default expoModule("ExpoHaptics", () => ({
  notificationAsync: async (type: string) => assert.match(type, /^(success|warning|error)$/),
  impactAsync: async (style: string) => assert.match(style, /^(light|medium|heavy|soft|rigid)$/),
}));
