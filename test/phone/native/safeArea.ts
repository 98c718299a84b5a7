import { nativeView, turboModule } from "../host/define";
import { WINDOW } from "../host/views";

const METRICS = {
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
  frame: { x: 0, y: 0, ...WINDOW },
};

export default [
  turboModule("RNCSafeAreaContext", () => ({
    getConstants: () => ({ initialWindowMetrics: METRICS }),
  })),
  nativeView("RNCSafeAreaProvider", { onMount: (view) => view.emit("onInsetsChange", METRICS) }),
];
