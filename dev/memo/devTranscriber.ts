import type { Transcriber } from "@packages/platform/transcriber";

import { createFakeTranscriber } from "../../test/fakeTranscriber";
import { rememberedState } from "../panel/rememberedState";
import { devPhone } from "../phone/devPhone";

export const SPEECH_ENGINES = ["ready", "busy", "languageMissing", "failed"] as const;

export const useSpeechState = rememberedState("speech", {
  words: "",
  engine: "ready" as (typeof SPEECH_ENGINES)[number],
});

const nextChange = () =>
  new Promise<void>((resolve) => {
    const unsubscribe = useSpeechState.subscribe(() => resolve(unsubscribe()));
  });

async function answer(): ReturnType<Transcriber["transcribe"]> {
  const { words, engine } = useSpeechState.getState();
  if (engine === "busy") return nextChange().then(answer);
  if (engine !== "ready") return engine;
  return words.trim() ? { text: words.trim() } : "unavailable";
}

const fake = createFakeTranscriber(devPhone);
fake.answerWith(answer);

/** The browser's own speech API sends audio away, so this returns the control panel's words. */
export const devTranscriber: Transcriber = {
  transcribe: fake.transcribe,
  installLanguage: async () => void useSpeechState.setState({ engine: "ready" }),
};
