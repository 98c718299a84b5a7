import { ignored, turboModule } from "../host/define";

export default turboModule("RNCNetInfo", ({ network, platform }, app) => {
  const state = () => ({
    type: network.isOnline() ? "wifi" : "none",
    isConnected: network.isOnline(),
    // iOS leaves this to the library's JavaScript, which would ask a server.
    ...(platform === "android" && { isInternetReachable: network.isOnline() }),
    details: {},
  });
  network.onConnected(() => app.emitDeviceEvent("netInfo.networkStatusDidChange", state()));
  return {
    getCurrentState: async () => state(),
    ...ignored("configure", "addListener", "removeListeners"),
  };
});
