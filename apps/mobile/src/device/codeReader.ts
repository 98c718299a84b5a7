import type { CodeReader } from "@packages/platform/codeReader";
import { scanFromURLAsync } from "expo-camera";

/** Core Image on iOS, and on Android the ML Kit model that is bundled with the app. */
export const createCodeReader = (): CodeReader => ({
  // Android's `data` is ML Kit's text for display, which may leave parts out. Either system gives
  // no text for a code of bytes that it can't decode.
  read: async (uri) =>
    (await scanFromURLAsync(uri, ["qr"])).flatMap(({ raw, data }) => raw ?? data ?? []),
});
