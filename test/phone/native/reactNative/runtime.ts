import { turboModule } from "../../host/define";
import { reportProblem } from "../../host/problems";

export default [
  turboModule("NativeMicrotasksCxx", () => ({
    queueMicrotask: (task: () => void) => void Promise.resolve().then(task).catch(reportProblem),
  })),
  // A flag with no function here keeps the default that React Native's JavaScript has for it.
  turboModule("NativeReactNativeFeatureFlagsCxx", () => new Proxy({}, { get: () => undefined })),
];
