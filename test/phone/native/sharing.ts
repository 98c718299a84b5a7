import { existsSync, readFileSync, rmSync } from "node:fs";
import { basename } from "node:path";

import { NativeError } from "../host/bridge";
import { expoModule, phoneState } from "../host/define";
import type { Device } from "../host/device";
import { lent, pathOf, writeInto } from "./fileUris";
import { sendLink } from "./linking";

type Shared = { text: string } | { uri: string; mimeType: string };
type Payload = { shareType: string; mimeType: string; value: string };

const received = phoneState(() => [] as Payload[]);

function payloadOf(phone: Device, item: Shared): Payload {
  if ("text" in item) {
    const shareType = /^https?:\S+$/.test(item.text) ? "url" : "text";
    return { shareType, mimeType: "text/plain", value: item.text };
  }
  const [shareType = "file"] = item.mimeType.match(/^(image|video|audio)/) ?? [];
  const value = phone.platform === "ios" ? item.uri : lent(item.uri);
  return { shareType, mimeType: item.mimeType, value };
}

export function sendShare(phone: Device, items: Shared[]): void {
  received(phone).splice(0, Infinity, ...items.map((item) => payloadOf(phone, item)));
  sendLink(phone, "shuttertick://expo-sharing");
}

/** Chooses the app in another app's share menu. */
export function shareToApp(phone: Device, ...items: Shared[]): Promise<void> {
  sendShare(phone, items);
  return phone.open();
}

export default expoModule("ExpoSharing", (phone) => ({
  async shareAsync(uri: string, { mimeType = "*/*" }) {
    if (!uri.startsWith("file:") || !existsSync(pathOf(uri)))
      throw new NativeError("ERR_FILE_PERMISSION", `Can't read ${uri}`);
    const copy = writeInto(phone.folders.outside, "shared", readFileSync(pathOf(uri)));
    await phone.sharing.shareFile({ uri: copy, name: basename(pathOf(uri)), mimeType });
  },
  getSharedPayloads: () => received(phone),
  clearSharedPayloads() {
    // On iOS these are the extension's copies.
    for (const { value } of received(phone).splice(0))
      if (value.startsWith("file:")) rmSync(pathOf(value), { force: true });
  },
}));
