import assert from "node:assert/strict";
import { existsSync } from "node:fs";

import { expoModule, phoneState } from "../host/define";
import { pathOf } from "./fileUris";
import { permissionFunctions } from "./permissionAnswers";

type Options = {
  lang: string;
  requiresOnDeviceRecognition?: boolean;
  audioSource: { uri: string };
};

const LOCALES = ["de-DE", "en-GB", "en-US"];

/** `hears` is the words in any recording. `installed` has the languages with a model on the phone. */
export const speech = phoneState(() => ({ hears: "", installed: ["en-GB"] }));

export default expoModule("ExpoSpeechRecognition", (phone, app) => {
  const { installed } = speech(phone);
  const isIos = phone.platform === "ios";

  function end(event: "result" | "error", payload: object): void {
    app.emit("ExpoSpeechRecognition", event, payload);
    app.emit("ExpoSpeechRecognition", "end", null);
  }

  return {
    ...permissionFunctions(phone, "speech", "SpeechRecognizerPermissionsAsync"),
    getSupportedLocales: async () => ({
      locales: LOCALES,
      installedLocales: isIos ? LOCALES : installed,
    }),
    start({ lang, requiresOnDeviceRecognition, audioSource }: Options) {
      assert(requiresOnDeviceRecognition, "This recording would go to a server");
      const transcript = speech(phone).hears;
      if (phone.permissions.stateOf(isIos ? "speech" : "microphone") !== "granted")
        end("error", { error: "not-allowed" });
      else if (!installed.includes(lang))
        end("error", { error: isIos ? "service-not-allowed" : "language-not-supported" });
      else if (!existsSync(pathOf(audioSource.uri))) end("error", { error: "audio-capture" });
      else if (!transcript) end("error", { error: "no-speech" });
      else
        end("result", { isFinal: true, results: [{ transcript, confidence: 0.9, segments: [] }] });
    },
    stop() {},
    abort: () => end("error", { error: "aborted" }),
    androidTriggerOfflineModelDownload: isIos
      ? undefined
      : async ({ locale }: { locale: string }) => {
          installed.push(locale);
          return { status: "download_success" };
        },
  };
});
