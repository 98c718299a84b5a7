import { requestOver } from "@packages/core/services/share/requestOver";
import type { Network } from "@packages/platform/network";
import NetInfo from "@react-native-community/netinfo";

export const createNetwork = (): Network => ({
  serverUrl: process.env.EXPO_PUBLIC_SHARE_SERVER?.trim().replace(/\/+$/, "") || null,
  request: requestOver((url, init) => fetch(url, init)),
  onConnected(listener) {
    // Left to itself, NetInfo on iOS keeps asking a Google server whether the internet is there.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => isConnected && listener());
  },
});
