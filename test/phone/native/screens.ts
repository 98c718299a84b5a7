import { nativeView, turboModule } from "../host/define";

export default [
  turboModule("RNSModule", () => ({})),
  nativeView("RNSScreen", {
    onMount(view) {
      view.emit("onWillAppear");
      view.emit("onAppear");
    },
  }),
];
