import { coalesce } from "@packages/core/services/reconcile/coalesce";
import type { Incoming, SharedItem } from "@packages/platform/incoming";
import { File, Paths } from "expo-file-system";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { type SharePayload, clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { AppState, Platform } from "react-native";
import { v4 as newId } from "uuid";

// expo-sharing opens the app with this address, and holds the content itself.
const SHARE_SIGNAL = /^\w+:\/\/expo-sharing/;

async function keep({ shareType, value }: SharePayload): Promise<SharedItem> {
  // Android gives a text file the same type as text, with its address as the value.
  if ((shareType === "text" || shareType === "url") && !value.startsWith("content://"))
    return { kind: "text", text: value };
  if (shareType !== "image") return { kind: "unsupported" };
  // Clearing the share deletes its files on iOS, and Android only lends them.
  const copy = new File(Paths.cache, `shared-${newId()}`);
  try {
    await new File(value).copy(copy);
    return { kind: "image", uri: copy.uri };
  } catch {
    if (copy.exists) copy.delete();
    return { kind: "unsupported" };
  }
}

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
        listener({ kind: "share", items: [{ kind: "unsupported" }] });
      });

    function hear(url: string | null): void {
      clearInitialURL();
      if (!url) return;
      if (SHARE_SIGNAL.test(url)) {
        // Android also signals a share of which the library could read nothing.
        isShareExpected = Platform.OS === "android";
        lookForShare();
      } else listener({ kind: "link", url });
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
