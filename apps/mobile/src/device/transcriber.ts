import { joinUtterances, speechLocalesFor } from "@packages/domain/memo/speech";
import { MEMO_SAMPLE_RATE } from "@packages/domain/memo/wav";
import type { Transcriber, TranscriberRefusal } from "@packages/platform/transcriber";
import {
  AudioEncodingAndroid,
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as Speech,
} from "expo-speech-recognition";
import { Platform } from "react-native";

type Result = { text: string } | TranscriberRefusal;

// Longer than the library takes to feed five minutes of silence to the recogniser.
const STALL_MS = 60_000;

const ERRORS: Partial<Record<ExpoSpeechRecognitionErrorCode, TranscriberRefusal | "silence">> = {
  "not-allowed": "denied",
  "service-not-allowed": "unavailable",
  "language-not-supported": "unavailable",
  // These also follow words, when a memo ends in silence.
  "no-speech": "silence",
  "speech-timeout": "silence",
};

const recognize = (uri: string, lang: string) =>
  new Promise<Result>((resolve) => {
    const utterances: string[] = [];
    let refusal: TranscriberRefusal | undefined;
    let stall = setTimeout(giveUp, STALL_MS);

    function finish(result: Result) {
      clearTimeout(stall);
      for (const subscription of subscriptions) subscription.remove();
      resolve(result);
    }
    function giveUp() {
      finish(refusal ?? "failed");
      Speech.abort();
    }

    const subscriptions = [
      Speech.addListener("result", ({ isFinal, results: [best] }) => {
        clearTimeout(stall);
        stall = setTimeout(giveUp, STALL_MS);
        // Before iOS 18, only its confidence shows that an utterance is complete.
        if (best && (isFinal || (Platform.OS === "ios" && best.confidence > 0)))
          utterances.push(best.transcript);
      }),
      Speech.addListener("error", ({ error }) => {
        const meaning = ERRORS[error] ?? "failed";
        if (meaning !== "silence") refusal = meaning;
      }),
      Speech.addListener("end", () => finish(refusal ?? { text: joinUtterances(utterances) })),
    ];
    Speech.start({
      lang,
      // iOS would ignore this for a language that it has no model for. Our patch makes it refuse.
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      audioSource: {
        uri,
        audioChannels: 1,
        sampleRate: MEMO_SAMPLE_RATE,
        audioEncoding: AudioEncodingAndroid.ENCODING_PCM_16BIT,
      },
    });
  });

/** Before Android 13 both lists are empty, and a broken speech service rejects. */
async function localesFor(locale: string) {
  const found = await Speech.getSupportedLocales({}).catch(() => null);
  return {
    installed: speechLocalesFor(locale, found?.installedLocales ?? []),
    offered: speechLocalesFor(locale, found?.locales ?? []),
  };
}

export const createTranscriber = (): Transcriber => ({
  async transcribe(uri, locale) {
    const { installed, offered } = await localesFor(locale);
    if (installed.length === 0 && offered.length > 0) return "languageMissing";
    // iOS calls every language installed, and only a try shows which are on the device.
    for (const lang of installed) {
      const result = await recognize(uri, lang);
      if (result !== "unavailable") return result;
    }
    return "unavailable";
  },
  async installLanguage(locale) {
    const [best = locale] = (await localesFor(locale)).offered;
    await Speech.androidTriggerOfflineModelDownload({ locale: best });
  },
});
