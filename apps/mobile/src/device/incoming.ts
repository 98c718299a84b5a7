import { coalesce } from "@packages/core/services/reconcile/coalesce";
import type { Incoming, SharedItem } from "@packages/platform/incoming";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { type SharePayload, clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { AppState, Platform } from "react-native";

import { receiveFile } from "./receiveFile";

// expo-sharing opens the app with this address, and holds the content itself.
const SHARE_SIGNAL = /^\w+:\/\/expo-sharing/;

// Where "Open with" puts a file. An address anywhere else could be one of the app's own files.
const OPENED_FILE = Platform.OS === "ios" ? /^file:.*(Documents\/|-)Inbox\/[^/]+$/i : /^content:/;

const UNSUPPORTED: SharedItem = { kind: "unsupported" };

// Clearing a share deletes its files on iOS, so they are copied first.
async function itemOf({ shareType, value, mimeType }: SharePayload): Promise<SharedItem> {
  // Android gives a text file the same type as text, with its address as the value.
  if ((shareType === "text" || shareType === "url") && !value.startsWith("content://"))
    return { kind: "text", text: value };
  if (shareType === "audio" || shareType === "video") return UNSUPPORTED;
  const file = await receiveFile(value, mimeType);
  return shareType === "image" ? { kind: "image", uri: file.uri } : { kind: "file", file };
}

const keep = (payload: SharePayload) => itemOf(payload).catch(() => UNSUPPORTED);

export const createIncoming = (): Incoming => ({
  onArrival(listener) {
    let isShareExpected = false;

    // The library's "resolved" payloads are not used, because they fetch a shared link.
    const takeShare = coalesce(async () => {
      const payloads = getSharedPayloads();
      if (payloads.length === 0 && !isShareExpected) return;
      isShareExpected = false;
      const items = await Promise.all(payloads.map(keep));
      clearSharedPayloads();
      listener({ kind: "share", items });
    });
    const lookForShare = () =>
      takeShare().catch((error) => {
        console.error(error);
        listener({ kind: "share", items: [UNSUPPORTED] });
      });

    function hear(url: string | null): void {
      clearInitialURL();
      if (!url) return;
      if (SHARE_SIGNAL.test(url)) {
        // Android also signals a share of which the library could read nothing.
        isShareExpected = Platform.OS === "android";
        lookForShare();
      } else if (OPENED_FILE.test(url))
        keep({ shareType: "file", value: url }).then((item) =>
          listener({ kind: "share", items: [item] }),
        );
      else listener({ kind: "link", url });
    }

    const subscriptions: { remove(): void }[] = [addEventListener("url", ({ url }) => hear(url))];
    hear(getLinkingURL());
    // iOS doesn't promise that an extension can open its app. The share then waits for the person to.
    if (Platform.OS === "ios") {
      subscriptions.push(
        AppState.addEventListener("change", (state) => state === "active" && lookForShare()),
      );
    }
    // An activity that Android restores gets its share before JavaScript can hear the signal.
    if (Platform.OS === "android" || AppState.currentState === "active") lookForShare();
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  },
});
